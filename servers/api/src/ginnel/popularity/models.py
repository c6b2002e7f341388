"""Indexes on other packages' tables that only the rankings use."""

from sqlalchemy import Index

from ginnel.crawls.models import CrawlStop
from ginnel.drinks.models import Drink
from ginnel.marks.models import PubMark

Index(None, PubMark.pub_id, PubMark.saved_at, postgresql_where=PubMark.saved_at.is_not(None))
Index(None, CrawlStop.pub_id, CrawlStop.added_at)
Index(None, Drink.pub_id, Drink.user_id, Drink.rating, postgresql_where=Drink.rating.is_not(None))
