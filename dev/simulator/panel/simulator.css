.simulator {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
  color: #151a23;
  color-scheme: light;
  font:
    13px/1.35 Pretendard-Medium,
    sans-serif;
}

.simulator-section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
  overflow-wrap: anywhere;
}

.simulator h2 {
  margin: 0;
  color: #5f6876;
  font: inherit;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

.simulator p {
  margin: 0;
}

.simulator-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 26px;
}

.simulator button,
.simulator select,
.simulator input:not([type='checkbox']) {
  box-sizing: border-box;
  height: 28px;
  padding: 0 8px;
  border: 1px solid #d5d9e0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.simulator select {
  width: 140px;
}

.simulator input:not([type='checkbox']) {
  flex: 1;
  width: 0;
}

.simulator input[type='checkbox'] {
  width: 16px;
  height: 16px;
  accent-color: #2148e8;
}

.simulator button {
  background: #f1f3f6;
  white-space: nowrap;
  cursor: pointer;
}

.simulator div.simulator-row button {
  flex: 1;
}

.simulator button.simulator-primary {
  border-color: #2148e8;
  background: #2148e8;
  color: #fff;
}

.simulator button:disabled {
  opacity: 0.45;
  cursor: default;
}

.simulator-notification {
  display: grid;
  gap: 4px;
  padding: 10px;
  border-radius: 10px;
  background: #e0e7ff;
}

.simulator-hint {
  color: #5f6876;
}
