"""Entry point of `celery -A ginnel.worker worker --beat`."""

from ginnel.accounts.tasks import create_celery_app
from ginnel.core.settings import load_settings

app = create_celery_app(load_settings())
