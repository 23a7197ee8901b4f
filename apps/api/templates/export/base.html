<!doctype html>
<html lang="{{ labels.language.code() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %}</title>
<style>{% include "export/style.css" %}</style>
</head>
<body>
{% block content %}{% endblock %}
</body>
</html>
