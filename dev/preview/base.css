@font-face {
  font-family: Poppins-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-weight: 100 900;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Text without a font of its own asks for -apple-system first. On Linux it would
   reach DejaVu Sans, whose emoji are outlines, before the color font. */
@font-face {
  font-family: -apple-system;
  src: local('Noto Color Emoji');
  unicode-range: U+1F300-1FAFF;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
