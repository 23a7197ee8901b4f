{% extends "export/base.html" %}

{% block title %}{{ labels.title }} · Dotori{% endblock %}

{% block content %}
<header>
  <p class="muted">Dotori · {{ date }}</p>
  <h1>{{ labels.title }}</h1>
  <p class="muted">{{ labels.introduction }}</p>
  {% if missing_file_count > 0 %}
  <p class="warning">{{ labels.missing_files }}: {{ missing_file_count }}</p>
  {% endif %}
</header>
<main>
  {% for group in groups %}
  <h2>{{ group.heading }}</h2>
  <ul class="books">
    {% for entry in group.entries %}
    <li>
      <a class="book" href="{{ entry.directory|urlencode }}/index.html" lang="{{ entry.language.code() }}">
        {% if let Some(cover_name) = entry.cover_name %}
        <img class="cover" src="{{ entry.directory|urlencode }}/{{ cover_name }}" alt="" loading="lazy">
        {% else %}
        <span class="cover" aria-hidden="true">{{ entry.title.chars().next().unwrap_or_default() }}</span>
        {% endif %}
        {{ entry.title }}
      </a>
      <p class="muted">{{ entry.person_name }}<br>{{ entry.date }}</p>
      {% if let Some(pdf_name) = entry.pdf_name %}
      <a href="{{ entry.directory|urlencode }}/{{ pdf_name|urlencode }}">{{ labels.open_pdf }}</a>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  <p>{{ labels.empty_library }}</p>
  {% endfor %}

  {% if !photo_names.is_empty() %}
  <h2>{{ labels.photos }}</h2>
  <ul class="books">
    {% for name in photo_names %}
    <li><a href="photos/{{ name }}"><img class="cover" src="photos/{{ name }}" alt="{{ name }}" loading="lazy"></a></li>
    {% endfor %}
  </ul>
  {% endif %}

  <h2>{{ labels.family_data }}</h2>
  <p><a href="family.json">family.json</a></p>
</main>
{% endblock %}
