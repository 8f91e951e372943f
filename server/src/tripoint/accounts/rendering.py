"""Renders the HTML templates of this package, with every value escaped."""

from jinja2 import Environment, PackageLoader

environment = Environment(loader=PackageLoader("tripoint.accounts"), autoescape=True)


def render_template(template_name: str, **values: object) -> str:
    return environment.get_template(template_name).render(values)
