"""Moves the reports of pubs that an import has merged into others."""

from sqlalchemy import Connection, delete, exists, select, update
from sqlalchemy.orm import aliased

from ginnel.pubs.models import Pub, PubAlias
from ginnel.pubs.reports.models import FeatureReport, QuizReport
from ginnel.pubs.reports.service import QUIZ_REPORT_INTERVAL


def move_reports_to_canonical_pubs(connection: Connection) -> None:
    """An account that reported under both ids keeps only its report under the canonical one."""
    merged_pubs = select(PubAlias.alias_id, PubAlias.pub_id).join(Pub, Pub.id == PubAlias.alias_id)
    for alias_id, canonical_id in connection.execute(merged_pubs).all():
        _move_feature_reports(connection, alias_id, canonical_id)
        _move_quiz_reports(connection, alias_id, canonical_id)


def _move_feature_reports(connection: Connection, alias_id: str, canonical_id: str) -> None:
    canonical_report = aliased(FeatureReport)
    is_duplicate = exists().where(
        canonical_report.pub_id == canonical_id,
        canonical_report.user_id == FeatureReport.user_id,
        canonical_report.feature == FeatureReport.feature,
    )
    connection.execute(
        update(FeatureReport)
        .where(FeatureReport.pub_id == alias_id, ~is_duplicate)
        .values(pub_id=canonical_id)
    )
    connection.execute(delete(FeatureReport).where(FeatureReport.pub_id == alias_id))


def _move_quiz_reports(connection: Connection, alias_id: str, canonical_id: str) -> None:
    canonical_report = aliased(QuizReport)
    is_duplicate = exists().where(
        canonical_report.pub_id == canonical_id,
        canonical_report.user_id == QuizReport.user_id,
        canonical_report.created_at > QuizReport.created_at - QUIZ_REPORT_INTERVAL,
        canonical_report.created_at < QuizReport.created_at + QUIZ_REPORT_INTERVAL,
    )
    connection.execute(
        update(QuizReport)
        .where(QuizReport.pub_id == alias_id, ~is_duplicate)
        .values(pub_id=canonical_id)
    )
    connection.execute(delete(QuizReport).where(QuizReport.pub_id == alias_id))
