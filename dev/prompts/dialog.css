.system-dialog {
  color-scheme: light dark;
  display: flex;
  flex-direction: column;
  width: 280px;
  max-height: 88%;
  padding: 0;
  border: 0;
  border-radius: 16px;
  outline: 0;
  background: light-dark(#f4f4f6, #2b2b2e);
  color: light-dark(#111, #f4f4f6);
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: center;
  user-select: none;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-sheet {
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: 16px 16px 0 0;
}

.system-dialog h2 {
  margin: 20px 20px 16px;
  font-size: 16px;
  font-weight: 600;
  text-wrap: balance;
}

.system-dialog p {
  margin: -10px 20px 16px;
  opacity: 0.7;
}

.system-dialog button {
  flex: none;
  height: 48px;
  border: 0;
  border-top: 1px solid rgb(128 128 128 / 30%);
  background: none;
  color: light-dark(#0a60d0, #6cb0ff);
  font: inherit;
  font-size: 16px;
  outline-offset: -4px;
  cursor: pointer;
}

.system-dialog button:active {
  background: rgb(128 128 128 / 20%);
}

.system-preview {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-bottom: 18px;
}

.system-preview img {
  width: 72px;
  height: 72px;
  border-radius: 8px;
  object-fit: cover;
}

.system-picker {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 2px;
  overflow-y: auto;
}

.system-picker label {
  position: relative;
}

.system-picker img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.system-picker input {
  position: absolute;
  right: 2px;
  bottom: 2px;
  width: 20px;
  height: 20px;
}
