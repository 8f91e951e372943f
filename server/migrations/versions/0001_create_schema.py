"""Create the schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "aircraft",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("callsign", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("altitude_ft", sa.Integer(), nullable=True),
        sa.Column("is_on_ground", sa.Boolean(), nullable=False),
        sa.Column("heading_deg", sa.Integer(), nullable=True),
        sa.Column("seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("registration", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("speed_kt", sa.Integer(), nullable=True),
        sa.Column("track", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "brief",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "region_id",
            sa.Enum(
                "north_america",
                "central_america_caribbean",
                "south_america",
                "europe",
                "russia_caucasus",
                "middle_east",
                "north_africa",
                "west_central_africa",
                "east_africa",
                "southern_africa",
                "central_asia",
                "south_asia",
                "east_asia",
                "southeast_asia",
                "oceania",
                name="regionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("daily", "weekly", name="briefkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("cutoff_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("written", "quiet", "outage", name="briefstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("has_outage", sa.Boolean(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum("model", "compiled", name="textorigin", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("summary", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("happened", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("matters", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("watch", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("story_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("period_story_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("generated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("region_id", "cutoff_at", "kind"),
    )
    op.create_index(op.f("ix_brief_cutoff_at"), "brief", ["cutoff_at"], unique=False)
    op.create_table(
        "channel",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "region_id",
            sa.Enum(
                "north_america",
                "central_america_caribbean",
                "south_america",
                "europe",
                "russia_caucasus",
                "middle_east",
                "north_africa",
                "west_central_africa",
                "east_africa",
                "southern_africa",
                "central_asia",
                "south_asia",
                "east_asia",
                "southeast_asia",
                "oceania",
                name="regionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("news", "cam", name="channelkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stream_url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("country_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("catalogue_index", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_live", sa.Boolean(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("playlist_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("playlist_changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "clustering_state",
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("language"),
    )
    op.create_table(
        "incident",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fire",
                "crash",
                "hazmat",
                "rescue",
                "aviation",
                "other",
                name="incidenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "low", "medium", "high", "critical", name="severity", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "closed", name="incidentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("locality", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("units", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("arrived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("remaining_snapshot_count", sa.Integer(), nullable=False),
        sa.Column("snapshot_attempted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("source_id", "external_id"),
    )
    op.create_index(op.f("ix_incident_confirmed_at"), "incident", ["confirmed_at"], unique=False)
    op.create_index(
        "ix_incident_status_source_id", "incident", ["status", "source_id"], unique=False
    )
    op.create_table(
        "map_feature",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("dataset", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "layer_id",
            sa.Enum(
                "verified_news",
                "conflict_zones",
                "earthquakes",
                "wildfires",
                "intelligence_hotspots",
                "storms",
                "volcanoes",
                "floods",
                "us_incidents",
                "us_weather_alerts",
                "military_aircraft",
                "military_bases",
                "nuclear_sites",
                "undersea_cables",
                "pipelines",
                "chokepoints",
                "cyber_threats",
                name="layerid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "low", "medium", "high", "critical", name="severity", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("geometry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("longitude", sa.Float(), nullable=False),
        sa.Column("latitude", sa.Float(), nullable=False),
        sa.Column("country_codes", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("region_ids", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("content_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id", "source_id"),
    )
    op.create_index(
        "ix_map_feature_layer", "map_feature", ["layer_id", "latitude", "longitude"], unique=False
    )
    op.create_index(
        "ix_map_feature_regions",
        "map_feature",
        ["region_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index("ix_map_feature_severity", "map_feature", ["severity"], unique=False)
    op.create_index(op.f("ix_map_feature_source_id"), "map_feature", ["source_id"], unique=False)
    op.create_table(
        "news_outage_hour",
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("starts_at"),
    )
    op.create_table(
        "purchase",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("weekly", "lifetime", name="entitlementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("purchased_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("observed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("voided_order_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("grace_ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("renewal_observed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store", "reference"),
    )
    op.create_index(op.f("ix_purchase_next_check_at"), "purchase", ["next_check_at"], unique=False)
    op.create_table(
        "rate_limit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_rate_limit_entry_key_digest"), "rate_limit_entry", ["key_digest"], unique=False
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "signal_reading",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hour_utc", sa.Integer(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.CheckConstraint("level BETWEEN 0 AND 100", name="level_range"),
        sa.PrimaryKeyConstraint("date", "hour_utc"),
    )
    op.create_table(
        "source_state",
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("next_poll_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("etag", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_modified", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_success_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("newest_record_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("skipped_record_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("source_id"),
    )
    op.create_table(
        "story",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "verified", "expired", name="storystatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "conflict",
                "politics",
                "security",
                "business",
                "scitech",
                "sanctions",
                "nuclear",
                "entertainment",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("headline", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("first_seen", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_seen", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("merged_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("source_count", sa.Integer(), nullable=False),
        sa.Column("source_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("verified_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("verifying_source_id", sa.Uuid(), nullable=True),
        sa.Column("rank_score", sa.Float(), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("location_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("latitude", sa.Float(), nullable=True),
        sa.Column("longitude", sa.Float(), nullable=True),
        sa.Column("country_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_location_approximate", sa.Boolean(), nullable=False),
        sa.Column("region_ids", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("analysis", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "analysis_origin",
            sa.Enum("model", "compiled", name="textorigin", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "analysis_source_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("analysis_source_count", sa.Integer(), nullable=True),
        sa.Column("analysis_generated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('english', search_text) || to_tsvector('simple', search_text)",
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_story_category",
        "story",
        ["category", "verified_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_index("ix_story_expiry", "story", ["status", "last_seen"], unique=False)
    op.create_index("ix_story_location", "story", ["location_name", "verified_at"], unique=False)
    op.create_index(
        "ix_story_merged_ids", "story", ["merged_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_story_regions", "story", ["region_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_story_revision"), "story", ["revision"], unique=False)
    op.create_index(
        "ix_story_search",
        "story",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_index(
        "ix_story_top",
        "story",
        ["rank_score", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_index(op.f("ix_story_verified_at"), "story", ["verified_at"], unique=False)
    op.create_index(
        "ix_story_verified_regions",
        "story",
        ["region_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_table(
        "traffic_camera",
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("source_id", "image_url"),
    )
    op.create_index(op.f("ix_traffic_camera_lat"), "traffic_camera", ["lat"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "weather_zone",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "geometry", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("fetched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "dispatch_clip",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("content_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("recorded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("units", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("segments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transcription_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["incident_id"], ["incident.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("deduplication_key"),
    )
    op.create_index(
        op.f("ix_dispatch_clip_incident_id"), "dispatch_clip", ["incident_id"], unique=False
    )
    op.create_table(
        "entitlement",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("weekly", "lifetime", name="entitlementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "incident_event",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "dispatched",
                "units_assigned",
                "arrived",
                "reclassified",
                "severity_changed",
                "closed",
                "reopened",
                name="incidenteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "low", "medium", "high", "critical", name="severity", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("units", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["incident_id"], ["incident.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_incident_event_incident_id"), "incident_event", ["incident_id"], unique=False
    )
    op.create_table(
        "incident_report",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("includes_radio", sa.Boolean(), nullable=False),
        sa.Column("facts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum("model", "compiled", name="textorigin", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("written_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["incident_id"], ["incident.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("incident_id", "includes_radio"),
    )
    op.create_index(
        op.f("ix_incident_report_is_pending"), "incident_report", ["is_pending"], unique=False
    )
    op.create_table(
        "purchase_link",
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("linked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["purchase_id"], ["purchase.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("purchase_id", "user_id"),
    )
    op.create_index(op.f("ix_purchase_link_user_id"), "purchase_link", ["user_id"], unique=False)
    op.create_table(
        "region_follow",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "region_id",
            sa.Enum(
                "north_america",
                "central_america_caribbean",
                "south_america",
                "europe",
                "russia_caucasus",
                "middle_east",
                "north_africa",
                "west_central_africa",
                "east_africa",
                "southern_africa",
                "central_asia",
                "south_asia",
                "east_asia",
                "southeast_asia",
                "oceania",
                name="regionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("notify_local_time", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("next_notify_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "region_id"),
    )
    op.create_index(
        op.f("ix_region_follow_next_notify_at"), "region_follow", ["next_notify_at"], unique=False
    )
    op.create_table(
        "scene_photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("deduplication_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("taken_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("caption", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("credit", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("camera_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(["incident_id"], ["incident.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("deduplication_key"),
    )
    op.create_index(
        op.f("ix_scene_photo_incident_id"), "scene_photo", ["incident_id"], unique=False
    )
    op.create_table(
        "story_source",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("outlet", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_group", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("country_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_state_owned", sa.Boolean(), nullable=False),
        sa.Column("category_hint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("summary", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("wire_agency", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("retitled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column(
            "duplicate_reason",
            sa.Enum(
                "same_outlet",
                "same_owner",
                "same_wire",
                "same_text",
                "related",
                name="duplicatereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["story_id"], ["story.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_story_source_story_id"), "story_source", ["story_id"], unique=False)
    op.create_index(
        "ix_story_source_url", "story_source", ["url"], unique=False, postgresql_using="hash"
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("registered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["user_session.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("push_token"),
    )
    op.create_index(op.f("ix_device_session_id"), "device", ["session_id"], unique=False)
    op.create_index(op.f("ix_device_user_id"), "device", ["user_id"], unique=False)
    op.create_table(
        "push_delivery",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("brief_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["device.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_push_delivery_device_id"), "push_delivery", ["device_id"], unique=False
    )
    op.create_index(
        "ix_push_delivery_unfinished",
        "push_delivery",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_push_delivery_unfinished",
        table_name="push_delivery",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_push_delivery_device_id"), table_name="push_delivery")
    op.drop_table("push_delivery")
    op.drop_index(op.f("ix_device_user_id"), table_name="device")
    op.drop_index(op.f("ix_device_session_id"), table_name="device")
    op.drop_table("device")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index("ix_story_source_url", table_name="story_source", postgresql_using="hash")
    op.drop_index(op.f("ix_story_source_story_id"), table_name="story_source")
    op.drop_table("story_source")
    op.drop_index(op.f("ix_scene_photo_incident_id"), table_name="scene_photo")
    op.drop_table("scene_photo")
    op.drop_index(op.f("ix_region_follow_next_notify_at"), table_name="region_follow")
    op.drop_table("region_follow")
    op.drop_index(op.f("ix_purchase_link_user_id"), table_name="purchase_link")
    op.drop_table("purchase_link")
    op.drop_index(op.f("ix_incident_report_is_pending"), table_name="incident_report")
    op.drop_table("incident_report")
    op.drop_index(op.f("ix_incident_event_incident_id"), table_name="incident_event")
    op.drop_table("incident_event")
    op.drop_table("entitlement")
    op.drop_index(op.f("ix_dispatch_clip_incident_id"), table_name="dispatch_clip")
    op.drop_table("dispatch_clip")
    op.drop_table("weather_zone")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_traffic_camera_lat"), table_name="traffic_camera")
    op.drop_table("traffic_camera")
    op.drop_index(
        "ix_story_verified_regions",
        table_name="story",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.drop_index(op.f("ix_story_verified_at"), table_name="story")
    op.drop_index(
        "ix_story_top", table_name="story", postgresql_where=sa.text("status = 'verified'")
    )
    op.drop_index(
        "ix_story_search",
        table_name="story",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.drop_index(op.f("ix_story_revision"), table_name="story")
    op.drop_index("ix_story_regions", table_name="story", postgresql_using="gin")
    op.drop_index("ix_story_merged_ids", table_name="story", postgresql_using="gin")
    op.drop_index("ix_story_location", table_name="story")
    op.drop_index("ix_story_expiry", table_name="story")
    op.drop_index(
        "ix_story_category", table_name="story", postgresql_where=sa.text("status = 'verified'")
    )
    op.drop_table("story")
    op.drop_table("source_state")
    op.drop_table("signal_reading")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_rate_limit_entry_key_digest"), table_name="rate_limit_entry")
    op.drop_table("rate_limit_entry")
    op.drop_index(op.f("ix_purchase_next_check_at"), table_name="purchase")
    op.drop_table("purchase")
    op.drop_table("news_outage_hour")
    op.drop_index(op.f("ix_map_feature_source_id"), table_name="map_feature")
    op.drop_index("ix_map_feature_severity", table_name="map_feature")
    op.drop_index("ix_map_feature_regions", table_name="map_feature", postgresql_using="gin")
    op.drop_index("ix_map_feature_layer", table_name="map_feature")
    op.drop_table("map_feature")
    op.drop_index("ix_incident_status_source_id", table_name="incident")
    op.drop_index(op.f("ix_incident_confirmed_at"), table_name="incident")
    op.drop_table("incident")
    op.drop_table("clustering_state")
    op.drop_table("channel")
    op.drop_index(op.f("ix_brief_cutoff_at"), table_name="brief")
    op.drop_table("brief")
    op.drop_table("aircraft")
