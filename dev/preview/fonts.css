@font-face {
  font-family: Pretendard-Regular;
  src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard-Medium;
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}
