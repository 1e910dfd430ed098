dialog {
  box-sizing: border-box;
  width: 330px;
  padding: 20px;
  border: none;
  border-radius: 24px;
  background: light-dark(#ffffff, #1c1d1f);
  color: light-dark(#16191b, #f3f1ec);
  font: 16px/1.35 Figtree_400Regular;
  overflow-wrap: break-word;
}
dialog::backdrop {
  background: #0000008c;
}
dialog h2 {
  margin: 0;
  font: 19px/1.25 Figtree_700Bold;
}
dialog p {
  margin: 12px 0 20px;
  color: light-dark(#63625d, #a9a8a3);
}
dialog input {
  box-sizing: border-box;
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid #8e8a81;
  border-radius: 12px;
  background: none;
  font: 17px Figtree_600SemiBold;
}
dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
dialog button {
  flex-grow: 1;
  min-height: 52px;
  padding: 0 16px;
  border: none;
  border-radius: 14px;
  background: light-dark(#f1eee8, #28292c);
  color: inherit;
  font: 17px Figtree_600SemiBold;
  cursor: pointer;
}
dialog button:active {
  opacity: 0.6;
}
dialog .primary {
  background: light-dark(#16191b, #f3f1ec);
  color: light-dark(#fbfaf7, #16191b);
}
dialog .destructive {
  background: light-dark(#fce9e6, #3b201d);
  color: light-dark(#b02e23, #ff9b8d);
}
.print-frame {
  position: fixed;
  width: 0;
  height: 0;
  visibility: hidden;
}
