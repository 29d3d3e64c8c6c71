<svg viewBox="0 0 24 24" aria-hidden="true">
  {% if icon == "mail" %}
    <rect x="3" y="5" width="18" height="14" rx="2.5"/><path d="M4 7.5l8 6 8-6"/>
  {% elif icon == "lock" %}
    <rect x="5" y="10" width="14" height="11" rx="2.5"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/>
  {% elif icon == "team" %}
    <circle cx="9" cy="8" r="3.5"/><path d="M2.5 20a6.5 6 0 0 1 13 0M15.5 4.8a3.5 3.5 0 0 1 0 6.4M18 14.7a6 6 0 0 1 3.5 5.3"/>
  {% elif icon == "delete" %}
    <path d="M4 7h16M9 7V4h6v3M6 7l1 12a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2l1-12M10 11v6M14 11v6"/>
  {% elif icon == "success" %}
    <circle cx="12" cy="12" r="9"/><path d="M8 12.5l2.7 2.7L16 9.5"/>
  {% elif icon == "warning" %}
    <circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5M12 16.4v.1"/>
  {% endif %}
</svg>
