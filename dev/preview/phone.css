@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
@import '@fontsource/roboto/latin-800.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #1a1a1a;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
