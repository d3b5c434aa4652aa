shared:
  plant: {habit: [tree, shrub], thorns: sometimes}
  leaf: {type: [simple, pinnate-lobed], arrangement: alternate, persistence: deciduous, base: round, stalk: 0.4, color: green}
  flower: {color: [pink, white], type: open, cluster: umbel, petals: 5, count: 5}
  fruit: {type: berry, color: [yellow-green, green, yellow], ratio: 0.88, posture: hanging, details: [stalked, crown]}
  bark: {type: scaly, color: gray-brown, inner: red-brown, twig: red-brown}
species:
  - id: 796
    latin: Malus angustifolia
    name: Southern crabapple
    other_names: [Southern crab apple, Narrowleaf crabapple]
    synonyms: [Pyrus angustifolia]
    states: AL AR DC DE FL GA IL KY LA MD MO MS NC NJ OH PA SC TN TX VA WV
    frequency: occasional
    caution:
      poison: The seeds contain compounds that release cyanide.
    plant: {form: spreading, height_ft: [15, 30], spread: 1, details: crooked}
    leaf: {length_in: [1, 3], outline: [elliptic, oblong, lance], ratio: 2.4, margin: [scalloped, toothed, fine, entire], tip: [round, acute], base: wedge, stalk: 0.3, lobes: [3, 7], lobe_tip: [round, pointed], sinus: 0.15, underside: green, autumn: wine}
    flower: {size_in: 1.1}
    fruit: {size_in: 1}
    account:
      look_for: Fragrant pink blossoms or small green apples among narrow, blunt leaves on stiff, spur-covered branches.
      description: The wild apple of the Southeast is a low, wide, twiggy tree that often suckers into a small grove. It goes unnoticed until spring, when its scent drifts well beyond the edge of the woods. Near the Gulf it may keep a few leaves into winter. Deer, foxes and quail feed on the windfalls.
      size: Usually 15 to 25 ft tall, at most 30 ft, with a short trunk up to 10 in thick.
      leaves: Alternate, 1 to 3 in long and over twice as long as wide, tapered at the base and nearly hairless. The teeth are low and rounded, fine or almost absent; strong shoots bear broader, slightly lobed leaves.
      flowers: Deep pink in bud, opening paler and about 1 in wide, three to five on long stalks from March to May.
      fruit: A hard, waxy, yellow-green apple about 1 in across, sometimes flushed red, dropping in early fall.
      bark: Gray to reddish brown, in narrow ridges that flake into small plates.
      twigs: Brown and soon smooth, with short side shoots that may harden into thorns.
      habitat: Moist woodland borders, stream terraces, fencerows and old fields, mainly at low elevations.
    similar:
      Malus coronaria: Leaves are broader, pointed and sharply toothed, with a rounded base.
      Prunus umbellata: Flowers are small and white, and the fruit is a one-stoned plum.
      Crataegus crus-galli: Has long, smooth, leafless thorns and small red fruit.
  - id: 797
    latin: Malus coronaria
    name: Sweet crabapple
    other_names: [Sweet crab apple, American crabapple, Wild crab, Garland crab]
    synonyms: [Pyrus coronaria, Malus glaucescens, Malus lancifolia, Malus glabrata]
    states: AL AR DC DE GA IL IN KS KY MD MI MO NC NJ NY OH PA SC TN VA WI WV
    frequency: occasional
    caution:
      poison: Its seeds give off cyanide when broken and swallowed.
    plant: {form: round, height_ft: [8, 33], spread: 1.05, details: crooked}
    leaf: {length_in: [1, 4], outline: [ovate, triangle, lance, elliptic], ratio: 1.5, margin: [toothed, double, coarse], tip: acute, lobes: [3, 7], lobe_tip: pointed, sinus: 0.22, underside: [green, pale], autumn: yellow}
    flower: {size_in: 1.4}
    fruit: {size_in: 1.25}
    account:
      look_for: Hairless, sharply toothed leaves, often notched into small lobes near the base, with pink flowers or greasy green apples.
      description: A crooked, bushy tree of the Ohio Valley, lower Great Lakes and Appalachians, named for the violet-like perfume of its blossoms. It flowers a week or two after orchard apples, when its leaves are well out. Escaped orchard trees differ in having unlobed leaves that are woolly beneath.
      size: From 8 to 25 ft tall, rarely 33 ft, with a broad, open crown and a trunk up to 18 in thick.
      leaves: Alternate, egg-shaped, triangular or sometimes narrower, and 1 to 4 in long, with a rounded base and slender stalk. They emerge bronze, and those on leading shoots are the most deeply cut.
      flowers: Rose pink fading nearly white, about 1½ in wide, with salmon-colored anthers, in small clusters in May.
      fruit: Slightly flattened, 1 to 1½ in across, fragrant and still yellow-green when it falls in October.
      bark: Gray-brown, splitting lengthwise into scaly ridges with red-brown between.
      twigs: Red-brown and hairless by summer. The sharp spurs carry buds and leaf scars, unlike a hawthorn's polished thorns.
      habitat: Old pastures, forest edges, thickets and openings in moist woods.
    similar:
      Malus ioensis: Leaf undersides, flower stalks and sepals stay woolly.
      Malus angustifolia: Leaves are narrow, blunt and tapered at the base.
      Crataegus mollis: Downy leaves have many regular lobes, with white flowers and red fruit.
  - id: 798
    latin: Malus fusca
    name: Pacific crabapple
    other_names: [Oregon crab apple, Western crabapple]
    synonyms: [Pyrus fusca, Malus diversifolia, Pyrus rivularis]
    states: CA OR WA
    frequency: occasional
    caution:
      poison: The seeds, bark and leaves contain cyanide-forming compounds.
    plant: {form: irregular, height_ft: [10, 40], spread: 0.85, stems: 3}
    leaf: {length_in: [1.5, 4], outline: [ovate, lance, elliptic], ratio: 2, margin: [toothed, fine], tip: [acute, taper], lobes: [3, 3], lobe_tip: pointed, sinus: 0.3, color: dark, underside: [pale, hairy], autumn: orange}
    flower: {color: [white, pink], size_in: 0.8, cluster: flat, count: 8}
    fruit: {color: [yellow, red, orange], size_in: 0.55, ratio: 1.35, cluster: umbel, count: 6, details: stalked}
    account:
      look_for: Pointed, toothed leaves, some with an odd lobe on one or both sides, and bunches of tiny oblong apples.
      description: The only apple native to the Pacific coast is a scraggly, lichen-hung tree of wet ground. It stands brackish water and salt wind, forming tangled thickets behind beaches and tide marshes. Grouse and bears seek out the fruit.
      size: Mostly 10 to 30 ft tall, rarely 40 ft, often with several trunks.
      leaves: Alternate and 1½ to 4 in long, deep green above and paler and downy below, turning orange or red.
      flowers: White or faintly pink and about ¾ in wide, 5 to 12 in a flat cluster in April and May.
      fruit: Egg-shaped, about ½ in long and yellow to purplish red, on long stalks, with no sepals left at the tip.
      bark: Gray-brown, deeply cracked and scaly with age.
      twigs: Reddish, with many pointed, thorn-like spurs.
      habitat: Swamps, estuary edges and stream banks west of the Cascades, below about 2,500 ft.
    similar:
      Crataegus douglasii: Has true thorns, leaves widest toward the tip, and black fruit.
      Prunus emarginata: Leaves are blunt and never lobed, and the bark is smooth and banded.
  - id: 799
    latin: Malus ioensis
    name: Prairie crabapple
    other_names: [Prairie crab apple, Iowa crab, Blanco crabapple]
    synonyms: [Pyrus ioensis]
    states: AR IA IL IN KS KY LA MI MN MO NE OH OK SD TX WI
    frequency: occasional
    caution:
      poison: Like other apple seeds, these can release cyanide if swallowed.
    plant: {form: spreading, height_ft: [10, 30], spread: 1.1, density: dense, details: crooked}
    leaf: {length_in: [1.5, 4.5], outline: [elliptic, ovate, oblong], ratio: 1.75, margin: [coarse, double, toothed, scalloped], tip: [acute, round], stalk: 0.3, lobes: [5, 9], lobe_tip: [pointed, round], sinus: 0.2, color: dark, underside: [hairy, white-felt], autumn: yellow}
    flower: {size_in: 1.6, count: 4}
    fruit: {size_in: 1.15}
    bark: {twig: gray-brown}
    account:
      look_for: Coarsely toothed or slightly lobed leaves that stay woolly beneath, with large pink flowers on felted stalks.
      description: The wild apple of the tallgrass country once edged nearly every prairie grove, sprouting back from its roots after fires. It makes low, rounded thickets that turn solid pink in spring. Where redcedars grow nearby, orange spots of cedar-apple rust freckle the leaves. An isolated race lives in the Texas Hill Country.
      size: Typically 10 to 20 ft tall, sometimes 30 ft, and at least as wide.
      leaves: Alternate, firm, oblong to oval and 1½ to 4½ in long, dark and shiny above and gray with hair below. Vigorous shoots bear leaves with several short lobes.
      flowers: Fragrant, 1½ to 2 in wide and pink aging to white, with narrow-based petals and white-woolly sepals, in April and May.
      fruit: A green to yellowish apple a little over 1 in wide, with a waxy, slightly sticky skin, in September and October.
      bark: Thin and reddish to gray-brown, peeling in long, narrow scales.
      twigs: Gray-felted in their first season, later bearing rough, sharp-ended spurs.
      habitat: Prairie margins, oak savannas, pastures and creek bottoms, often on limy soil.
    similar:
      Malus coronaria: Mature leaves and the outside of the sepals are hairless.
      Crataegus mollis: Leaves are nearly as wide as long, flowers are white, and the fruit is red.
      Prunus americana: Leaves are long-pointed and never lobed, and the flowers are white.
