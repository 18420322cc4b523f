{% macro render_rows(rows) -%}
{% for row in rows %}<tr><th scope="row">{{ row.label }}</th><td>{{ row.value }}</td></tr>
{% endfor -%}
{% endmacro %}
