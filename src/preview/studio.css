.studio {
  --ink: #241b33;
  --soft: #5b5170;
  --line: #d6cde6;
  --plum: #4f378b;
  position: fixed;
  inset: 0;
  display: grid;
  grid-template-columns: 270px minmax(500px, 620px) 310px;
  justify-content: center;
  align-items: center;
  column-gap: 24px;
  overflow: auto;
  padding: 0 24px;
  background: radial-gradient(circle at 48% 50%, #d9cbf7 0, #ece6f8 380px, #f5f2fa 760px);
  color: var(--ink);
  font: 14px/1.4 Roboto, sans-serif;
}

.studio :where(aside, nav, .surface) button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

/* Left: the title, the watch face and the tile. */
.outside {
  display: grid;
  gap: 14px;
  padding: 20px 0;
}

.outside h1 {
  margin: 0;
  font-size: 34px;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.outside h1 span {
  color: var(--plum);
  font-size: 18px;
  font-weight: 500;
  letter-spacing: 0;
}

.outside p {
  margin: 8px 0 6px;
  color: var(--soft);
}

.outside figure {
  display: grid;
  justify-items: center;
  gap: 14px;
  width: 208px;
  margin: 8px 0 0;
}

.outside figcaption,
.panel h2 {
  margin: 0;
  color: var(--soft);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.outside .surface {
  width: 192px;
  height: 192px;
  border-radius: 50%;
  box-shadow: 0 0 0 6px #2c2a31, 0 12px 24px #24143c40;
}

.surface {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  background: #000;
}

.surface button {
  overflow: hidden;
  background: #2b2930;
  color: #e6e1e5;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.surface button:hover {
  filter: brightness(1.25);
}

.face .clock {
  color: #e6e1e5;
  font-size: 38px;
  line-height: 44px;
}

.face div {
  display: flex;
  gap: 4px;
}

.studio .face .disc {
  width: 54px;
  height: 54px;
  padding: 0;
  border-radius: 50%;
  color: #d0bcff;
  font-size: 11px;
  font-weight: 500;
}

.studio .face .plus {
  font-size: 28px;
  font-weight: 400;
}

.studio .face :is(.long, .open-app) {
  width: 128px;
  height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  font-size: 12px;
}

.studio .face .open-app,
.studio .tile .voice {
  background: #d0bcff;
  color: #381e72;
  font-weight: 700;
}

.studio .tile .card {
  width: 152px;
  height: 80px;
  padding: 0 12px;
  border: 2px solid var(--accent);
  border-radius: 24px;
  white-space: normal;
}

.tile .card span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  overflow-wrap: anywhere;
}

.tile .voice {
  width: 96px;
  height: 48px;
  border-radius: 24px;
}

/* Middle: the watch. */
.wrist {
  position: relative;
  display: grid;
  place-items: center;
  align-self: stretch;
  min-height: 560px;
}

.strap {
  position: absolute;
  inset-block: 0;
  width: calc(var(--size) * var(--zoom) * 0.58);
  background: linear-gradient(90deg, #3a2870, #55409a 14%, #5d48a6 50%, #55409a 86%, #3a2870);
  mask-image: linear-gradient(transparent, #000 20%, #000 80%, transparent);
}

.case {
  position: relative;
  padding: 22px;
  border-radius: calc(var(--corner) + 2%);
  background: #050506;
  box-shadow: inset 0 0 0 2px #77737f, inset 0 0 0 9px #302e35, inset 0 0 0 10px #101013, 0 30px 60px #24143c66;
}

.lens {
  width: calc(var(--size) * var(--zoom));
  height: calc(var(--size) * var(--zoom));
  overflow: clip;
  border-radius: var(--corner);
}

.zoomed {
  position: relative;
  width: var(--size);
  transform: scale(var(--zoom));
  transform-origin: 0 0;
}

.zoomed .face {
  position: absolute;
  inset: 0;
  z-index: 2;
}

.crown {
  position: absolute;
  top: calc(50% - 36px);
  left: calc(100% - 1px);
  display: grid;
  overflow: hidden;
  border-radius: 3px 10px 10px 3px;
}

.studio .crown button {
  width: 24px;
  height: 36px;
  background: repeating-linear-gradient(#6c6874 0 2px, #2a282f 2px 6px);
}

.crown button:hover {
  filter: brightness(1.4);
}

/* Right: the controls. */
.panel {
  display: grid;
  gap: 12px;
  padding: 20px 0;
}

.panel section {
  display: grid;
  gap: 9px;
  padding: 14px 16px 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: #fffc;
}

.panel p {
  margin: 0;
  color: var(--soft);
  font-size: 13px;
}

.control {
  display: grid;
  grid-template-columns: 86px 1fr;
  align-items: center;
}

.control.stacked {
  grid-template-columns: 1fr;
  gap: 6px;
}

.control :is(textarea, select) {
  min-width: 0;
  padding: 6px 8px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  resize: none;
}

.segments,
.actions {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
}

.segments {
  border-radius: 16px;
  background: #ece6f6;
}

.actions {
  gap: 8px;
}

.panel button {
  height: 32px;
  border-radius: 16px;
  background: none;
  color: var(--plum);
  font-weight: 500;
}

.segments button[aria-pressed="true"] {
  background: var(--plum);
  color: #fff;
}

.actions button {
  box-shadow: inset 0 0 0 1px var(--plum);
}

.panel button:not([aria-pressed="true"]):hover {
  background: #4f378b1a;
}

@media (width < 1180px) {
  .studio {
    grid-template-columns: minmax(500px, 620px) 310px;
  }

  .outside {
    order: 1;
    grid-column: 1 / -1;
    grid-template-columns: 1fr auto auto;
    align-items: center;
    column-gap: 32px;
  }
}

@media (width < 880px) {
  .studio {
    grid-template-columns: minmax(0, 520px);
    align-content: start;
  }

  .outside {
    grid-template-columns: 1fr;
    justify-items: center;
  }
}

@media (width < 520px) {
  .wrist {
    --zoom: 1.15;
    min-height: 400px;
  }
}
