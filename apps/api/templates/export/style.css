body {
  max-width: 60rem;
  margin: 0 auto;
  padding: 3rem 1.25rem 5rem;
  background: #faf7ef;
  color: #3d3229;
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:lang(ko) {
  word-break: keep-all;
}
h1,
h2,
h3,
.passage {
  font-family: Georgia, serif;
}
h1 {
  margin: 0.5rem 0;
  font-size: 2.25rem;
  line-height: 1.25;
}
h2 {
  margin: 3.5rem 0 1.25rem;
  padding-bottom: 0.5rem;
  border-bottom: 1px solid #e0d8c6;
}
a {
  color: #a1502f;
}
img {
  display: block;
  width: 100%;
}
.muted {
  margin: 0.25rem 0;
  color: #6e655a;
}
.warning {
  padding: 0.75rem 1rem;
  border-radius: 10px;
  background: #fbf0d6;
  color: #7a5200;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin: 1.5rem 0 2.5rem;
}
.actions a {
  padding: 0.625rem 1.25rem;
  border: 2px solid #3d3229;
  border-radius: 10px;
  background: #fffdf7;
  box-shadow: 0 3px 0 #3d3229;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.books {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  gap: 2rem 1.25rem;
  padding: 0;
  list-style: none;
}
.book {
  color: inherit;
  font-weight: 600;
  line-height: 1.35;
  text-decoration: none;
}
.cover {
  display: grid;
  box-sizing: border-box;
  margin-bottom: 0.625rem;
  border: 2px solid #3d3229;
  border-radius: 4px 10px 10px 4px;
  aspect-ratio: 1;
  object-fit: cover;
  place-items: center;
}
span.cover {
  border-left-width: 12px;
  background: #f6e3d7;
  color: #a1502f;
  font:
    3.5rem Georgia,
    serif;
}
article {
  max-width: 40rem;
  margin: 0 auto;
}
article img {
  margin-top: 3rem;
  border-radius: 10px;
}
audio {
  width: 100%;
  margin-top: 1rem;
}
.passage {
  font-size: 1.25rem;
  line-height: 1.75;
  white-space: pre-wrap;
}
.passage:empty {
  display: none;
}
.translation {
  padding-left: 1rem;
  border-left: 3px solid #e0d8c6;
  color: #6e655a;
}
