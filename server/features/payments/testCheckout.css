* {
  box-sizing: border-box;
}

body {
  margin: 0;
  padding: 24px 12px;
  background: #f0f2f5;
  color: #222;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
form,
label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

main {
  max-width: 440px;
  margin: auto;
  padding: 24px 20px;
  border-radius: 20px;
  background: #fff;
}

h1,
p {
  margin: 0;
}

h1 {
  font-size: 1.375rem;
}

label {
  gap: 6px;
  font-weight: 600;
}

input,
button,
a {
  min-height: 52px;
  padding: 12px 20px;
  border: 1px solid #767280;
  border-radius: 26px;
  font: inherit;
}

input {
  background: #f0f0f4;
}

button {
  background: #222;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}

a {
  border: 0;
  color: inherit;
  text-align: center;
}

code {
  font-weight: 700;
  white-space: nowrap;
  user-select: all;
}

.note,
[role='alert'] {
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff3e0;
  color: #6b3a00;
}

[role='alert'] {
  background: #ffebee;
  color: #8e1414;
}
