body {
  margin: 0;
  padding: 24px;
  background: #e0f7fa;
  color: #12343b;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
h3,
p {
  margin: 0;
}
a {
  color: #1d626b;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 16px;
  margin-top: 16px;
}
form,
section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.wide {
  grid-column: 1 / -1;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
select,
button {
  min-width: 0;
  padding: 10px;
  border: 1px solid #75929a;
  border-radius: 12px;
  font: inherit;
}
button {
  border: 0;
  background: #2c7e88;
  color: #fff;
  font-weight: 700;
  cursor: pointer;
}
output:not(:empty) {
  padding: 10px;
  border-radius: 12px;
  background: #ddf5e9;
  font: 12px/1.4 monospace;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
output.refused {
  background: #fde9e7;
}
article {
  padding: 12px 0;
  border-top: 1px solid #dce9eb;
  white-space: pre-wrap;
}
