CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`password_hash` text NOT NULL,
	`wink_enabled` integer DEFAULT true NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_email_unique` ON `accounts` (`email`);--> statement-breakpoint
CREATE TABLE `faces` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`person_id` text NOT NULL,
	`consent` integer NOT NULL,
	`idempotency_key` text,
	`created_at` integer NOT NULL,
	`embedding_version` integer NOT NULL,
	`embedding` blob NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `images`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `faces_idempotency_key` ON `faces` (`owner_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `faces_person` ON `faces` (`person_id`,`owner_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `faces_embedding_version` ON `faces` (`embedding_version`,`owner_id`);--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`operation_id` text,
	`input_index` integer,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`face_box` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`operation_id`) REFERENCES `operations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `images_owner` ON `images` (`owner_id`,`id`);--> statement-breakpoint
CREATE INDEX `images_operation` ON `images` (`operation_id`,`owner_id`);--> statement-breakpoint
CREATE TABLE `operation_landmarks` (
	`operation_id` text PRIMARY KEY NOT NULL,
	`landmarks_by_face` text NOT NULL,
	FOREIGN KEY (`operation_id`) REFERENCES `operations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `operation_matches` (
	`operation_id` text NOT NULL,
	`face_index` integer NOT NULL,
	`is_alternative` integer NOT NULL,
	`person_id` text,
	`face_id` text,
	`owner_id` text NOT NULL,
	`type` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`operation_id`, `face_index`, `is_alternative`),
	FOREIGN KEY (`operation_id`) REFERENCES `operations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`face_id`) REFERENCES `faces`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `operation_matches_person` ON `operation_matches` (`person_id`);--> statement-breakpoint
CREATE INDEX `operation_matches_face` ON `operation_matches` (`face_id`);--> statement-breakpoint
CREATE INDEX `operation_matches_search` ON `operation_matches` (`is_alternative`,`owner_id`,`created_at`,`operation_id`,`type`,`person_id`);--> statement-breakpoint
CREATE TABLE `operations` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`idempotency_key` text,
	`created_at` integer NOT NULL,
	`error_code` text,
	`refused_image_index` integer,
	`result` text,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `operations_idempotency_key` ON `operations` (`owner_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `operations_created_at` ON `operations` (`owner_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `operations_type` ON `operations` (`owner_id`,`type`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `operations_status` ON `operations` (`status`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`unique_key` text NOT NULL,
	`search_key` text NOT NULL,
	`idempotency_key` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `people_unique_key` ON `people` (`owner_id`,`unique_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `people_idempotency_key` ON `people` (`owner_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `people_search_key` ON `people` (`owner_id`,`search_key`,`id`);--> statement-breakpoint
CREATE INDEX `people_created_at` ON `people` (`owner_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` text PRIMARY KEY NOT NULL,
	`points` integer DEFAULT 0 NOT NULL,
	`expire` integer
);
--> statement-breakpoint
CREATE TABLE `reset_codes` (
	`owner_id` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`remaining_attempt_count` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_owner` ON `sessions` (`owner_id`);--> statement-breakpoint
CREATE TABLE `vacuum_requests` (
	`requested_at` integer NOT NULL
);
