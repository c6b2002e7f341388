.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
  pointer-events: none;
}

.map-marker[role='button'] {
  pointer-events: auto;
}

.map-marker-pub {
  transform: translate(-50%, -100%);
}
