Alternate:
  forms: [alternate]
  meaning: Set singly along the twig, first on one side and then on the other.
Drupe:
  forms: [drupe, drupes]
  meaning: A fleshy fruit with its seed inside a hard stone, like a cherry.
