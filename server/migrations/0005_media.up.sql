CREATE TABLE media (image_path text PRIMARY KEY);
