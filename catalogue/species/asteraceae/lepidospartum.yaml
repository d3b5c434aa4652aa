species:
  - id: 109
    latin: Lepidospartum squamatum
    name: Scalebroom
    other_names: [California broomsage, California scalebroom]
    states: AZ CA
    frequency: occasional
    plant: {habit: shrub, form: broom, height_ft: [3, 8], spread: 1.1}
    leaf: {type: [leafless, scale, simple], arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.08, 0.5], outline: [ovate, oblanceolate], ratio: 2, margin: entire, tip: [acute, round], veins: faint, stalk: 0, color: green, scent: faint}
    flower: {color: yellow, type: brush, size_in: 0.35, cluster: raceme}
    fruit: {type: tuft, color: [tan, white], size_in: 0.35, cluster: raceme}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A green broom of stony washes, its stems set with tiny pressed scales in place of leaves.
      description: Scalebroom lives where floods rework the gravel, and so reliably that its presence is used to map flood-prone ground. Deep roots let it push up again after burial. Spring shoots are gray, woolly and leafy, and look like a different plant.
      size: Usually 3 to 6 ft tall, sometimes 8 ft, with a rounded top.
      leaves: Alternate, pointed scales about ⅛ in long or less; those on new growth are soft blades up to ½ in.
      flowers: Rayless yellow heads on short, scaly side shoots from August to November, alive with bees and wasps.
      fruit: Small seeds in dense, brownish white puffs.
      bark: Gray-brown and furrowed on flood-battered trunks.
      twigs: Round, stiff and hairless by summer, with a rank odor when wet.
      habitat: Dry riverbeds, alluvial fans and gravel terraces below about 6,000 ft.
    similar:
      Baccharis sarothroides: Twigs are sharply angled, and the flowers are cream.
      Ericameria nauseosa: Keeps felt on its twigs and has long, narrow leaves.
      Ephedra californica: Stems are jointed, with scales in rings of three.
