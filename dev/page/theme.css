@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url("@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf");
}

@font-face {
  font-family: Figtree;
  src: url("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf");
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#ebe1d3, #121016);
  --paper: light-dark(#fbf6ee, #1b1820);
  --card: light-dark(#ffffff, #27232e);
  --line: light-dark(#ebe1d3, #38323f);
  --ink: light-dark(#2b2420, #f4ede4);
  --soft-ink: light-dark(#6b5f56, #b5aaa6);
  --wax: light-dark(#b23f33, #f0907f);
  --on-wax: light-dark(#ffffff, #2b1512);
  --bezel: light-dark(#2b2420, #38323f);
}
