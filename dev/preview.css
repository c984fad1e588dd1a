@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
  -webkit-tap-highlight-color: transparent;
}

body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  /* Confines modals, which are `position: fixed`, to the column. */
  contain: paint;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
