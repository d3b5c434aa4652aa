species:
  - id: 191
    latin: Hudsonia tomentosa
    name: Beach heather
    other_names: [Woolly beachheather, False heather, Sand golden-heather, Poverty grass]
    states: CT DE IA IL IN MA MD ME MI MN NC ND NH NJ NY OH RI VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.3, 1], spread: 3, density: dense}
    leaf: {type: [heath, scale], arrangement: alternate, persistence: evergreen, length_in: [0.04, 0.15], outline: [lance, ovate], ratio: 3, margin: entire, tip: acute, stalk: 0, color: gray-green, underside: [white-felt, hairy]}
    flower: {color: yellow, type: open, size_in: 0.28, cluster: axil, petals: 5}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.1, ratio: 1.6, cluster: axil, parts: 3, details: calyx}
    bark: {color: dark-brown, twig: light-gray}
    account:
      look_for: Low gray cushions on bare sand, with woolly scalelike leaves and a sheet of small yellow flowers in late spring.
      description: Despite its name and looks, this dwarf shrub belongs to the rockrose family. It traps blowing sand and thrives on shallow burial, but is quickly killed by shade or trampling, so keep to the path around it.
      size: Seldom over 8 in tall, at most 1 ft, in mats 1 to 3 ft wide.
      leaves: Alternate and about ⅛ in long or less, pressed flat to the stem like shingles and coated with whitish hair.
      flowers: Bright yellow, five-petaled and about ¼ in wide, nearly stalkless along the upper stems. Each opens for one sunny day between May and July.
      fruit: A minute, smooth, egg-shaped capsule that stays hidden in the dried sepals.
      bark: Dark brown on the wiry, half-buried older stems.
      twigs: Crowded and ascending, looking like lengths of fuzzy gray cord.
      habitat: Dunes along the Atlantic and Great Lakes, and inland sand blowouts and pine barrens.
    similar:
      Corema conradii: Green, hairless needles stand out from the twig, and the flowers are purplish tufts.
      Juniperus horizontalis: A trailing conifer with hairless, aromatic foliage and blue berrylike cones.
