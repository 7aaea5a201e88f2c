.streets .road {
  fill: light-dark(#ffffff, #334155);
}
.streets .block {
  fill: light-dark(#eef1f6, #172036);
}
.streets .building {
  fill: light-dark(#dde3ec, #243049);
}
.streets .grass {
  fill: light-dark(#d4f0dc, #173b39);
}
.streets text {
  fill: light-dark(#4b5563, #cbd5f5);
  font:
    500 5.5px Roboto,
    system-ui,
    sans-serif;
  text-anchor: middle;
}
