shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, margin: entire, veins: looping, stalk: 0.08, autumn: yellow, scent: strong}
species:
  - id: 162
    latin: Calycanthus floridus
    name: Eastern sweetshrub
    other_names: [Carolina allspice, Sweet Betsy, Bubby bush, Strawberry shrub]
    synonyms: [Calycanthus fertilis]
    states: AL FL GA KY MS NC PA SC TN VA WV
    frequency: occasional
    caution:
      poison: The seeds are poisonous and can cause convulsions.
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1.2}
    leaf: {length_in: [2, 6], outline: [elliptic, ovate, oblong], ratio: 2, tip: [acute, taper], base: wedge, color: dark, underside: [pale, hairy, green], details: glossy}
    flower: {color: [wine, red-brown, red], type: star, size_in: 1.6, petals: 18}
    fruit: {type: capsule, also: pod, color: [brown, green], size_in: 2.4, ratio: 1.8, posture: hanging, details: [pear, closed, ribbed, crown]}
    bark: {type: lenticelled, color: gray-brown, twig: red-brown}
    account:
      look_for: Maroon flowers of many narrow straps, set between paired, smooth-edged, spicy leaves.
      description: A suckering woodland shrub long passed between southern gardens. The bloom's scent differs from plant to plant, from ripe strawberry or melon to almost nothing, and lures small beetles inside.
      size: Usually 3 to 8 ft tall, sometimes 10 ft, in spreading colonies.
      leaves: Opposite, oval and pointed, 2 to 6 in long, dark green above and either downy or smooth and pale beneath.
      flowers: Solitary, dark red to brownish and 1 to 2 in wide, on short leafy shoots from April to July.
      fruit: A wrinkled, leathery sac 1 to 3 in long, pinched at the mouth, that hangs through winter with the seeds rattling inside.
      bark: Thin and gray-brown with many light pores.
      twigs: Red-brown, flattened at the joints and smelling of camphor.
      habitat: Stream banks and rich wooded slopes, chiefly in the southern Appalachians and Piedmont.
    similar:
      Lindera benzoin: Its aromatic leaves are alternate, with yellow flowers and red berries.
      Cornus amomum: Its paired leaves are scentless, with veins that curve toward the tip.
  - id: 163
    latin: Calycanthus occidentalis
    name: Western spicebush
    other_names: [Western sweetshrub, California sweetshrub]
    states: CA
    frequency: occasional
    caution:
      poison: The seeds contain a poison that affects the nerves.
    plant: {habit: shrub, form: bushy, height_ft: [4, 13], spread: 1.1, density: dense}
    leaf: {length_in: [2, 8], outline: [ovate, lance, oblong], ratio: 2.3, tip: acute, base: round, color: green, underside: [green, hairy]}
    flower: {color: [wine, red], type: star, size_in: 2, petals: 20}
    fruit: {type: capsule, also: pod, color: [brown, green], size_in: 1.4, ratio: 1.5, posture: erect, details: [closed, ribbed, crown]}
    bark: {type: smooth, color: brown, twig: brown}
    account:
      look_for: Wine-red flowers like small water lilies on a big-leaved, aromatic streamside bush.
      description: A lush, rounded shrub that stays bright green in canyon bottoms after the surrounding hills have browned. Its flowers smell like an old wine barrel and trap beetles briefly to dust them with pollen.
      size: From 4 to 13 ft in both height and width.
      leaves: Opposite, 2 to 6 in long or sometimes 8 in, rounded at the base and a little raspy above, turning gold late in fall.
      flowers: From 2 to 3 in wide, borne singly at the shoot tips from April to August. The petal ends soon fade to tan.
      fruit: A woody, open-mouthed urn nearly 1½ in long, holding many velvety seeds.
      bark: Smooth and brown, with a camphor scent.
      twigs: Straight and paired, with small exposed buds.
      habitat: Creek banks, springs and shaded canyons of the North Coast Ranges and Sierra foothills.
    similar:
      Cephalanthus occidentalis: Its scentless leaves are often in threes, with white flower balls.
      Cornus sericea: Has red stems, curving leaf veins and white berries.
