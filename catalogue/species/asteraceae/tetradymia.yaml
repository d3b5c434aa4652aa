shared:
  plant: {habit: shrub, form: bushy}
  leaf: {arrangement: alternate, persistence: deciduous, margin: entire, base: wedge, veins: faint, stalk: 0}
  flower: {color: [yellow, cream], type: brush, size_in: 0.5, cluster: flat}
  fruit: {type: tuft, color: [cream, white, tan], size_in: 0.45, cluster: flat}
species:
  - id: 112
    latin: Tetradymia canescens
    name: Spineless horsebrush
    other_names: [Gray horsebrush]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    caution:
      animals: The shoots and buds are poisonous, causing liver damage and severe sunburn in sheep.
    plant: {height_ft: [0.7, 3], spread: 1.3}
    leaf: {type: simple, length_in: [0.3, 1.5], outline: [linear, oblanceolate, lance], ratio: 7, tip: acute, color: silver, underside: white-felt}
    bark: {color: gray, type: fibrous, twig: white}
    account:
      look_for: A low, white-woolly, thornless shrub with short narrow leaves and yellow heads of just four florets.
      description: Scattered singly through sagebrush, it is easily taken for a small rabbitbrush, but it flowers some weeks earlier and has little smell. It sprouts strongly from the roots after a burn and may then be plentiful for years.
      size: Usually 8 in to 2 ft tall, seldom 3 ft, and freely branched.
      leaves: Alternate, ⅓ to 1½ in long and silver-felted, with a visible midrib and often smaller leaves bunched at the base.
      flowers: Rayless heads about ½ in long, each enclosed by four equal woolly bracts, clustered at the tips from May to October.
      fruit: Seeds bearing a thick tuft of cream bristles. The dry bracts spread open and linger afterward.
      bark: Gray and shredding on old stems.
      twigs: White with felt, broken by a smoother streak below each leaf.
      habitat: Dry plains, foothills and open pine or juniper woods, up to about 10,000 ft.
    similar:
      Ericameria nauseosa: Taller and strong-smelling, with longer leaves and many overlapping flower bracts.
      Tetradymia glabrata: Has tufts of tiny, green, fleshy leaves.
  - id: 113
    latin: Tetradymia glabrata
    name: Littleleaf horsebrush
    other_names: [Smooth horsebrush, Coal-oil brush]
    states: CA ID NV OR UT
    frequency: occasional
    caution:
      animals: The most poisonous horsebrush; its spring growth has killed whole bands of sheep.
    plant: {height_ft: [1, 4], spread: 1.3, thorns: sometimes}
    leaf: {type: [heath, simple], length_in: [0.2, 0.5], outline: linear, ratio: 8, tip: [round, acute], color: light, underside: [green, hairy], scent: faint, details: [clustered, fleshy]}
    bark: {color: gray, type: fibrous, twig: white}
    account:
      look_for: A rounded desert bush with white-striped twigs and little tufts of soft, bright green needles.
      description: One of the earliest Great Basin shrubs to leaf out, it is conspicuously green in April and solid yellow by late spring. It drops its foliage in the heat of summer and stays bare until the following year.
      size: From 1 to 4 ft tall, with many interlacing branches.
      leaves: Of two kinds, both ½ in long or less. The first are stiff, weakly spine-tipped and soon shed; blunt, nearly hairless ones follow in bunches.
      flowers: Golden, four-flowered heads without rays, in compact clusters from April to July.
      fruit: Densely hairy seeds topped by plentiful off-white bristles.
      bark: Ashy to dark gray, loosening in strips.
      twigs: Lined with alternating woolly and smooth bands, and lacking hard thorns.
      habitat: Sandy or stony flats and foothills with shadscale or sagebrush.
    similar:
      Tetradymia canescens: Leaves are flat, longer and silvery.
      Tetradymia spinosa: Armed with rigid, curved spines on evenly white stems.
  - id: 114
    latin: Tetradymia spinosa
    name: Shortspine horsebrush
    other_names: [Spiny horsebrush, Cottonthorn, Catclaw horsebrush]
    states: CA CO ID MT NM NV OR UT WY
    frequency: occasional
    caution:
      animals: The shoots and buds are poisonous and can damage the liver in sheep.
    plant: {height_ft: [1.5, 4], spread: 1.4, thorns: always}
    leaf: {type: [heath, simple], length_in: [0.15, 1], outline: [linear, oblanceolate], ratio: 7, tip: [round, acute], color: green, underside: green, details: [clustered, fleshy]}
    flower: {size_in: 0.6, cluster: axil}
    fruit: {color: [white, cream], size_in: 0.55, cluster: axil, details: hairy}
    bark: {color: gray, twig: white}
    account:
      look_for: Chalk-white felted stems set with short, backward-curving spines and tufts of small green leaves.
      description: This stiff shrub forms small colonies in the cold deserts, spreading from its roots. In early summer the ripening heads make it look as though wool had snagged on every thorn. The white branches are just as distinctive when leafless.
      size: Usually 1½ to 3 ft tall, occasionally 4 ft, with arching limbs.
      leaves: The main leaves harden into spines. In their angles grow bunches of narrow, fleshy, hairless leaves up to 1 in long.
      flowers: Pale to bright yellow rayless heads of 5 to 8 florets, on stout stalks along the stems from April to June.
      fruit: Seeds hidden in long, soft white hair, forming cottony balls about ½ in wide.
      bark: Gray where the felt has worn off old wood.
      twigs: Evenly woolly, with hooked spines mostly ¼ to ¾ in long.
      habitat: Alkaline plains, sandy benches and clay hills, often with saltbushes.
    similar:
      Tetradymia glabrata: Lacks hooked spines, and its heads cluster at the twig ends.
      Grayia spinosa: Twigs are not felted and end in straight spines.
