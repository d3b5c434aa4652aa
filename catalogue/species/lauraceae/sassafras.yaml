species:
  - id: 578
    latin: Sassafras albidum
    name: Sassafras
    other_names: [Mitten tree, White sassafras]
    synonyms: [Sassafras officinale, Sassafras variifolium]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [20, 80], spread: 0.65, details: [crooked, layered]}
    leaf: {type: [mitten, simple], arrangement: alternate, persistence: deciduous, length_in: [3, 7], outline: [elliptic, ovate, obovate], ratio: 1.5, margin: entire, tip: [round, acute], base: wedge, veins: three, stalk: 0.25, color: light, underside: [pale, hairy], autumn: orange, scent: strong}
    flower: {color: [yellow, yellow-green], type: star, size_in: 0.35, cluster: umbel, petals: 6, details: bare-twig}
    fruit: {type: berry, color: [blue, black], size_in: 0.4, ratio: 1.3, cluster: umbel, count: 3, posture: erect, stalk_color: red, details: [cupped, stalked]}
    bark: {type: interlacing, color: red-brown, inner: orange, twig: green, relief: coarse}
    account:
      look_for: Oval, mitten-shaped and three-lobed leaves on the same green twig, all smooth-edged and spicy-smelling.
      description: An aromatic tree whose crooked branches spread in flat tiers and turn up at the ends. It suckers freely from the roots, so it often stands in a thicket of its own saplings. Near its northern limit it may stay a shrub.
      size: Usually 20 to 50 ft tall, reaching 80 ft in southern coves, with a trunk 1 to 2 ft thick.
      leaves: Alternate, 3 to 7 in long and untoothed, either unlobed or with one or two rounded side lobes. They are bright green above, pale and sometimes downy beneath, and turn yellow, orange or red.
      flowers: Greenish yellow, six-parted and about ⅓ in wide, in loose clusters at the twig tips in April or May, just ahead of the leaves. The sexes are on separate trees.
      fruit: A shiny dark blue drupe nearly ½ in long, held upright in a red cup on a club-shaped red stalk in late summer.
      bark: Red-brown, weathering gray, with thick interlacing ridges that are cut across by short cracks.
      twigs: Brittle and yellow-green, often reddened in sun, smooth or downy, with a plump green end bud.
      habitat: Old fields, fencerows, forest edges and dry open woods, most often on sandy, acid soil.
    similar:
      Morus rubra: Leaves may be mitten-shaped too, but are toothed and rough, with milky sap.
      Lindera benzoin: A shrub whose spicy leaves are never lobed, with red fruit.
