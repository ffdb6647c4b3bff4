@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #dde1e8;
  color: #151a23;
  font:
    13px/1.35 Pretendard-Medium,
    sans-serif;
}

.shell {
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 24px;
  height: 100%;
  padding: 16px;
}

.phone {
  flex: none;
  height: min(844px, 100% - 20px);
  border: 10px solid #11151c;
  border-radius: 54px;
  background: #11151c;
  box-shadow: 0 16px 48px rgb(21 26 35 / 25%);
}

.wearable {
  flex: none;
  padding: 64px 0;
  background: linear-gradient(transparent, #465062 12% 88%, transparent)
    center / 112px 100% no-repeat;
}

.wearable iframe {
  display: block;
  width: 208px;
  height: 208px;
  border: 10px solid #242b38;
  border-radius: 50%;
  background: #000;
  box-shadow: 0 12px 32px rgb(21 26 35 / 30%);
}

.side-panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  height: min(864px, 100%);
}

.side-panel > :first-child {
  flex: none;
}

.story-list {
  flex: 1;
  width: 300px;
  padding: 12px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}
