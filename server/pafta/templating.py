from jinja2 import Environment, PackageLoader, StrictUndefined

template_environment = Environment(
    loader=PackageLoader("pafta"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
