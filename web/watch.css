#live {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

#map {
  z-index: 0;
  flex: 1;
  margin-bottom: -24px;
  background: var(--map-land);
  font-family: inherit;
}
#map .leaflet-bottom {
  bottom: 24px;
}
#map .leaflet-control-attribution {
  background: var(--map-creditBackground);
  color: var(--map-creditText);
  font-size: 12px;
}
#map .leaflet-control-zoom {
  display: none;
  margin: 16px;
  overflow: hidden;
  border: 0;
  border-radius: 14px;
  box-shadow: var(--shadow-floating);
}
#map .leaflet-control-zoom a {
  width: 48px;
  height: 48px;
  font:
    1.5rem/48px Pretendard,
    sans-serif;
}

#recentre {
  position: absolute;
  top: max(16px, env(safe-area-inset-top));
  right: 16px;
  width: 48px;
  height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 14px;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  color: var(--color-primary);
  cursor: pointer;
}

#panel {
  position: relative;
  display: grid;
  grid-auto-rows: max-content;
  gap: 12px;
  max-height: 50%;
  padding: 20px 20px max(24px, env(safe-area-inset-bottom));
  overflow-y: auto;
  border-radius: 24px 24px 0 0;
  background: var(--color-card);
  box-shadow: var(--shadow-sheet);
}

/* A long name or large text must not push the status out of the panel. */
#title {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: clamp(1rem, 24px, 1.5rem);
}

#status {
  display: flex;
  align-items: center;
  gap: 12px;
}
#status-label {
  color: var(--tone);
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.015em;
}
#update {
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
#connection {
  padding: 12px;
  border-radius: 12px;
  background: var(--color-warningTint);
  color: var(--color-warning);
  font-size: 0.875rem;
}

.walker {
  --dot: var(--map-shaded);
}
.walker.stale {
  --dot: var(--map-creditText);
}
.walker::before,
.walker::after {
  content: '';
  position: absolute;
  border-radius: 50%;
  background: var(--dot);
}
.walker::before {
  inset: 0;
  opacity: 0.18;
}
.walker::after {
  inset: 16px;
  border: 5px solid var(--map-casing);
  box-shadow: var(--shadow-floating);
}

@media (prefers-reduced-motion: no-preference) {
  .walker:not(.stale)::before {
    animation: pulse 2.4s ease-out infinite;
  }
  [data-outcome='loading'] svg {
    animation: spin 1s linear infinite;
  }
}

@keyframes pulse {
  from {
    opacity: 0.45;
    transform: scale(0.5);
  }
  to {
    opacity: 0;
    transform: scale(1.2);
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@media (min-width: 720px) {
  #map {
    margin-bottom: 0;
  }
  #map .leaflet-bottom {
    bottom: 0;
  }
  #map .leaflet-control-zoom {
    display: block;
  }
  #panel {
    position: absolute;
    top: 72px;
    left: 16px;
    width: min(23rem, 45%);
    max-height: calc(100% - 88px);
    padding: 24px;
    border-radius: 24px;
    box-shadow: var(--shadow-floating);
  }
}
