{% extends "export/base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
<article>
  <a href="../../index.html">{{ labels.back }}</a>
  <h1 lang="{{ document.language.code() }}">{{ document.title }}</h1>
  {% if let Some(title) = document.translated_title %}
  <p class="passage translation" lang="{{ title.language.code() }}">{{ title.text }}</p>
  {% endif %}
  <p class="muted">{{ document.person_name }} · {{ document.date }}</p>
  <p class="actions">
    {% if let Some(pdf_name) = document.pdf_name %}
    <a href="{{ pdf_name|urlencode }}">{{ labels.open_pdf }}</a>
    {% endif %}
    <a href="{{ text_name|urlencode }}">{{ labels.open_text }}</a>
  </p>

  {% for item in document.blocks %}
  {% match item %}
  {% when Block::Heading(passage) %}
  <h2 lang="{{ passage.language.code() }}">{{ passage.text }}</h2>
  {% when Block::Subheading(passage) %}
  <h3 lang="{{ passage.language.code() }}">{{ passage.text }}</h3>
  {% when Block::Text(passage) %}
  <p class="passage" lang="{{ passage.language.code() }}">{{ passage.text }}</p>
  {% when Block::Translation(passage) %}
  <p class="passage translation" lang="{{ passage.language.code() }}">{{ passage.text }}</p>
  {% when Block::Image(name) %}
  <img src="{{ name }}" alt="">
  {% when Block::Audio(name) %}
  <audio src="{{ name }}" controls preload="metadata"></audio>
  {% endmatch %}
  {% endfor %}
</article>
{% endblock %}
