shared:
  leaf: {type: trifoliate, arrangement: alternate, persistence: deciduous, leaflets: [3, 3], base: wedge, autumn: yellow, scent: strong, details: glossy}
  flower: {type: star, cluster: flat, petals: 4}
  fruit: {type: wafer, color: [tan, yellow-green, brown], cluster: panicle, posture: hanging}
species:
  - id: 871
    latin: Ptelea crenulata
    name: California hoptree
    other_names: [Western hoptree]
    states: CA
    frequency: occasional
    caution:
      irritant: Oil from the foliage gives some people a rash, especially in sunlight.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 16], spread: 0.95}
    leaf: {length_in: [2, 5], leaflet_in: 1.9, outline: [elliptic, lance, obovate], ratio: 2.4, margin: [scalloped, entire, fine], tip: [acute, round], color: green, underside: [green, hairy]}
    flower: {color: [white, cream], size_in: 0.4}
    fruit: {size_in: 0.65}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Bright green leaves in threes and bunches of flat, round, papery fruits, in a foothill canyon.
      description: A strong-smelling shrub or little tree of the hills around the northern Central Valley, well known on Mount Diablo. It commonly grows right beside poison oak and looks much like it until the flowers or fruit appear.
      size: From 6 to 16 ft tall, with a rounded crown.
      leaves: Alternate, with three stalkless, gland-dotted leaflets 1 to 3 in long, their edges very finely scalloped.
      flowers: Creamy white, sweet-scented and nearly ½ in wide, in flattish clusters in April and May.
      fruit: A straw-colored disk ½ to ¾ in across, with a wing all around the dotted seed case.
      bark: Gray-brown and smooth or lightly roughened.
      twigs: Dark reddish brown and glandular.
      habitat: Shaded slopes, canyon bottoms and oak woodland below about 3,500 ft.
    similar:
      Toxicodendron diversilobum: Pacific poison oak has lobed leaflets, the middle one stalked, and whitish berries.
      Staphylea bolanderi: Its three-part leaves are opposite, and its fruit is an inflated bladder.
  - id: 872
    latin: Ptelea trifoliata
    name: Common hoptree
    other_names: [Wafer ash, Hoptree, Stinking ash]
    synonyms: [Ptelea angustifolia, Ptelea pallida, Ptelea baldwinii]
    states: AL AR AZ CO DC DE FL GA IA IL IN KS KY LA MD MI MO MS NC NE NJ NM NY OH OK PA SC TN TX UT VA WI WV
    frequency: occasional
    caution:
      irritant: The leaf oil can cause a rash on sensitive skin that is then exposed to sun.
    plant: {habit: [shrub, tree], form: round, height_ft: [6, 25], spread: 0.95, stems: 2, details: crooked}
    leaf: {length_in: [2, 8], leaflet_in: 3, outline: [elliptic, ovate, lance], ratio: 2, margin: [entire, fine, wavy], tip: [taper, acute], color: dark, underside: [pale, green, hairy]}
    flower: {color: [yellow-green, white, cream], size_in: 0.45}
    fruit: {size_in: 0.9}
    bark: {type: lenticelled, color: gray-brown, twig: brown}
    account:
      look_for: Hanging bunches of papery, coin-sized wafers among leaves of three stalkless leaflets.
      description: A crooked shrub or small tree with a musky odor, and one of the northernmost members of the citrus family. Giant swallowtail caterpillars, which look like bird droppings, feed on it. Southwestern plants have smaller, narrower leaflets and paler bark.
      size: Usually 6 to 15 ft tall, occasionally 25 ft.
      leaves: Alternate and long-stalked, 2 to 8 in long overall. The shiny leaflets are smooth-edged or barely toothed and show clear dots against the sky.
      flowers: Greenish white, nearly ½ in wide and heavily scented, in rounded clusters from April to June.
      fruit: A flat, veiny disk ¾ to 1 in across, drying tan and rattling on the twigs into winter.
      bark: Gray-brown and fairly smooth, with warty pores.
      twigs: Brown, with tiny silky buds sunk in horseshoe-shaped leaf scars.
      habitat: Limestone bluffs, glades, riverbanks, Great Lakes dunes and western canyons.
    similar:
      Toxicodendron radicans: Poison ivy has a long stalk on the middle leaflet, and berries instead of wafers.
      Staphylea trifolia: Leaves are opposite and finely toothed, and the fruit is a papery bladder.
      Rhus aromatica: A low bush with coarsely toothed leaflets and fuzzy red fruit.
