body {
  color-scheme: light dark;
  background: light-dark(#dfe4ee, #05080d);
  color: light-dark(#10151f, #f2f5fa);
  font:
    14px/20px Poppins-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px;
}

.phone {
  background: light-dark(#10151f, #313c50);
  overflow: hidden;
  border: 8px solid light-dark(#10151f, #313c50);
  border-radius: 52px;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}

aside {
  width: 380px;
}

section {
  margin-top: 12px;
  padding: 16px 20px;
  border-radius: 24px;
  background: light-dark(#fff, #171e2b);
}

h1,
h2 {
  margin: 0;
  font:
    16px/24px Poppins-SemiBold,
    sans-serif;
}

h1 {
  margin-top: 16px;
  font-size: 24px;
}

p {
  margin: 8px 0;
  color: light-dark(#566275, #a3afc2);
}

a,
button {
  color: light-dark(#0a5fd0, #62b4ff);
}

label {
  display: grid;
  flex: 1;
  gap: 4px;
  margin-top: 10px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
}

button,
input,
select {
  box-sizing: border-box;
  min-width: 0;
  min-height: 40px;
  padding: 0 14px;
  border-radius: 20px;
  font: inherit;
}

input,
select {
  border: 1px solid light-dark(#d5deea, #313c50);
  background: light-dark(#fff, #171e2b);
}

button {
  border: 0;
  background: light-dark(#e0eeff, #14304f);
  font-family: Poppins-Medium, sans-serif;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}
