.stage {
  display: flex;
  flex: 1.3;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 16px;
  background: var(--stage);
}
.stage h1 {
  color: var(--onPrimary);
  font-size: var(--text-row);
  text-align: center;
}
.tiles {
  position: relative;
  display: grid;
  flex: 1;
  gap: 4px;
  min-height: 0;
}
.tiles figure {
  position: relative;
}
.tiles video {
  position: absolute;
  width: 100%;
  height: 100%;
}
.tiles figcaption {
  position: absolute;
  margin: 8px;
  padding: 3px 10px;
  border-radius: var(--radius-field);
  background: var(--stageControl);
  color: var(--onPrimary);
  font-size: var(--text-pill);
}
.tiles .self {
  right: 0;
  bottom: 0;
  width: 88px;
  height: 116px;
  border-radius: var(--radius-bubble);
  background: var(--stageControl);
  object-fit: cover;
}
.preview .tiles .self {
  width: 100%;
  height: 100%;
}
.mirrored {
  transform: scaleX(-1);
}
.controls {
  display: flex;
  justify-content: center;
  gap: 8px;
}
.controls button.icon {
  width: 50px;
  height: 50px;
  border-radius: 50%;
  background: var(--stageControl);
}
.controls button.icon[aria-pressed="true"] {
  background: var(--accent);
}
.controls button.icon.leave {
  background: var(--dangerFill);
}
