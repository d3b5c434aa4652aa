shared:
  leaf: {type: simple, arrangement: alternate, margin: entire, base: wedge, veins: looping}
  flower: {color: [white, cream]}
  fruit: {type: berry, color: [black, purple], cluster: axil, count: 3}
species:
  - id: 945
    latin: Sideroxylon celastrinum
    name: Saffron plum
    other_names: [Coma, La coma]
    synonyms: [Bumelia celastrina, Bumelia angustifolia]
    states: FL TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 30], spread: 0.9, density: dense, thorns: always}
    leaf: {arrangement: [alternate, whorled], persistence: evergreen, length_in: [0.5, 1.5], outline: [oblanceolate, obovate], ratio: 2.5, tip: round, veins: faint, stalk: 0.12, color: green, underside: green, details: clustered}
    fruit: {size_in: 0.45, ratio: 1.6}
    bark: {type: blocky, color: gray-brown, twig: gray, relief: fine}
    account:
      look_for: A thorny evergreen with tufts of small, hairless, teardrop-shaped leaves and oblong black fruit.
      description: This tropical tree reaches the United States twice, on the coasts of peninsular Florida and in the brush country of South Texas, where it is called coma. It suckers into tight groves that shelter nesting birds.
      size: Commonly 8 to 20 ft tall, occasionally 30 ft.
      leaves: Alternate on new shoots and bunched on older ones, ½ to 1½ in long, leathery and smooth-edged, with obscure veins.
      flowers: Greenish white, tiny and strongly fragrant, clustered at the spurs in flushes from spring to late fall.
      fruit: About ½ in long, blue-black when ripe, with sticky, milky juice around a single seed.
      bark: Gray-brown, checked into small squarish plates.
      twigs: Stiff and gray, the side shoots ending in sharp spines.
      habitat: Coastal hammocks, shell mounds, salt flat margins and thorn scrub.
    similar:
      Sideroxylon lanuginosum: Larger leaves are woolly beneath.
      Condalia hookeri: Lime green leaves have clear side veins, and the small round fruit has no milky juice.
      Randia aculeata: Leaves and spines are in opposite pairs, and the fruit is white.
  - id: 946
    latin: Sideroxylon foetidissimum
    name: False mastic
    other_names: [Mastic, Wild mastic]
    synonyms: [Mastichodendron foetidissimum]
    states: FL
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [30, 70], spread: 0.7, bare_trunk: 0.4}
    leaf: {persistence: evergreen, length_in: [2, 6], outline: [elliptic, oblong, ovate], ratio: 2, margin: [wavy, entire], tip: [round, acute], stalk: 0.35, color: yellow-green, underside: green, details: [glossy, clustered]}
    flower: {color: [yellow, yellow-green]}
    fruit: {color: [yellow, orange], size_in: 0.9, ratio: 1.3, count: 2}
    bark: {type: plated, color: gray-brown, inner: red-brown, twig: gray-brown}
    account:
      look_for: A tall hammock tree with long-stalked, shiny leaves rippled along the edge, and yellow fruit on the ground below.
      description: One of the largest trees of Florida's tropical forests, lifting a straight, thornless trunk above its neighbors. Most big ones were cut long ago for their heavy orange heartwood, used in boats.
      size: Usually 30 to 60 ft tall, reaching 70 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and grouped near the twig ends, 2 to 6 in long, thinly leathery and toothless, with a pale yellow midrib.
      flowers: Small and greenish yellow, with a cheesy odor, in tufts along the twigs mainly in spring and summer.
      fruit: Olive-shaped and about 1 in long, with gummy pulp and one large, glossy brown seed.
      bark: Gray to reddish brown, splitting into thick plates that scale away.
      twigs: Roughened by leaf scars, and leaking white sap where broken.
      habitat: Coastal and rockland hammocks from the Keys to the central peninsula.
    similar:
      Ficus aurea: Leaves are flat-edged, and each twig ends in a long, pointed sheath.
      Metopium toxiferum: Poisonwood, harmful to touch, has compound leaves and black sap stains on its flaking bark.
      Sideroxylon salicifolium: Narrower, pointed leaves have short stalks, and the fruit is small and black.
  - id: 947
    latin: Sideroxylon lanuginosum
    name: Gum bumelia
    other_names: [Gum bully, Chittamwood, Woolly buckthorn, Woollybucket bumelia]
    synonyms: [Bumelia lanuginosa]
    states: AL AR AZ FL GA IL KS KY LA MO MS NM OK SC TX
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [12, 50], spread: 0.6, thorns: sometimes}
    leaf: {arrangement: [alternate, whorled], persistence: [deciduous, evergreen], length_in: [0.6, 4], outline: [oblanceolate, obovate, elliptic], ratio: 2.6, tip: round, stalk: 0.12, color: dark, underside: [hairy, white-felt, rusty], details: [clustered, glossy]}
    fruit: {size_in: 0.42, ratio: 1.3}
    bark: {type: furrowed, color: dark-gray, inner: red-brown, twig: gray}
    account:
      look_for: Bunches of blunt, shiny leaves with dull woolly undersides, on stiff, often thorn-tipped twigs with milky sap.
      description: A tough, drought-proof tree of fencerows and rocky hills, easily mistaken at a distance for a small live oak. It stays green far into winter and drops its leaves with little color. In the Southwest it shrinks to a spiny, thicket-forming shrub along washes.
      size: Usually 12 to 40 ft tall, sometimes 50 ft, with a narrow crown of short, stiff branches on a trunk up to 2 ft thick.
      leaves: Alternate or clustered on spurs, untoothed and mostly 1 to 4 in long, widest near the rounded tip and narrowing gradually to a short stalk. The felt beneath may be white, gray or rusty, and the veins show through it.
      flowers: White, five-lobed bells, ⅛ in wide and sweet-scented, in dense, hairy-stalked tufts of 7 or more that swarm with insects in June and July.
      fruit: A glossy, purplish black oval berry up to ½ in long, with one large seed, ripening singly or in twos and threes in September and October.
      bark: Dark gray-brown, in a network of narrow, scaly ridges. Wounds ooze a clear gum.
      twigs: Zigzag and woolly when young, with small, rusty, half-buried buds. Some plants have a stout spine beside the leaves, and others are thornless.
      habitat: Dry open woods, limestone glades, bluffs, sandy uplands and prairie stream banks.
    similar:
      Sideroxylon lycioides: Longer, more pointed leaves are nearly hairless by summer.
      Sideroxylon tenax: Hair under the leaves lies flat and shines like metal.
      Quercus fusiformis: Has acorns and clustered end buds, and no thorns or milky sap.
  - id: 948
    latin: Sideroxylon lycioides
    name: Buckthorn bumelia
    other_names: [Buckthorn bully, Smooth bumelia, Southern buckthorn]
    synonyms: [Bumelia lycioides]
    states: AL AR DE FL GA IL IN KY LA MO MS NC SC TN TX VA
    frequency: scarce
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 45], spread: 0.65, thorns: sometimes}
    leaf: {arrangement: [alternate, whorled], persistence: deciduous, length_in: [2.5, 5.5], outline: [elliptic, oblanceolate], ratio: 3, tip: [acute, taper, round], stalk: 0.1, color: green, underside: green, autumn: yellow, details: clustered}
    fruit: {size_in: 0.5, ratio: 1.25}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: gray-brown, relief: fine}
    account:
      look_for: Smooth, narrow, net-veined leaves in rosettes on spur shoots, with scattered short thorns and milky sap.
      description: A small understory tree that turns up one or two at a time, usually where the soil is rich in lime. It has the largest leaves of the thorny bumelias and is no relation to the true buckthorns.
      size: Generally 10 to 30 ft tall, rarely 45 ft.
      leaves: Alternate on long shoots, 2½ to 5½ in long, tapered at both ends and untoothed. Any silky hair below is soon lost.
      flowers: Tiny and white, in ball-like clusters of dozens at the spurs in June and July.
      fruit: Egg-shaped, purplish black and about ½ in long, with one smooth seed, in early fall.
      bark: Thin and gray-brown, flaking to show reddish brown.
      twigs: Hairless and rigid, with straight thorns up to ¾ in long, most often on young growth.
      habitat: Floodplain forest, swamp margins, limestone bluffs and coastal shell deposits.
    similar:
      Sideroxylon lanuginosum: Blunter, shorter leaves stay woolly beneath.
      Maclura pomifera: Also thorny and milky, but with broad, long-pointed leaves and huge green fruit.
  - id: 949
    latin: Sideroxylon salicifolium
    name: Willow bustic
    other_names: [White bully, Bustic]
    synonyms: [Dipholis salicifolia, Bumelia salicifolia]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 50], spread: 0.5}
    leaf: {persistence: evergreen, length_in: [2.5, 5], outline: [lance, elliptic, oblanceolate], ratio: 3.3, margin: [entire, wavy], tip: [taper, acute], stalk: 0.15, color: dark, underside: green, details: glossy}
    fruit: {size_in: 0.3, ratio: 1.15, count: 6}
    bark: {type: scaly, color: gray, inner: red-brown, twig: gray-brown}
    account:
      look_for: Willowlike evergreen leaves above twigs studded with little knobs that bear tufts of flowers or black berries.
      description: A slender, thornless tree that is quick to fill gaps and edges in the hammocks of the Everglades and Keys. It is among the first hardwoods to invade pine rockland when fire is withheld.
      size: Usually 15 to 30 ft tall, and up to 50 ft in mature forest.
      leaves: Alternate, thin and shiny, 2½ to 5 in long, narrowed at both ends, with a smooth, sometimes rippled edge.
      flowers: Creamy, fragrant and under ¼ in wide, sleeving the branchlets below the leaves chiefly from February to May.
      fruit: Roundish, leathery and about ⅓ in long, on very short stalks in summer.
      bark: Gray, loosening in narrow scales on older trunks.
      twigs: Rusty-haired at the growing tip, with a little milky sap.
      habitat: Tropical hammocks, tree islands and pinelands on limestone.
    similar:
      Nectandra coriacea: Leaves are aromatic, and the fruit sits in a colored cup on a long stalk.
      Sideroxylon foetidissimum: Broader leaves have long stalks, and the fruit is large and yellow.
  - id: 950
    latin: Sideroxylon tenax
    name: Tough bumelia
    other_names: [Tough bully, Tough buckthorn]
    synonyms: [Bumelia tenax, Bumelia lacuum]
    states: FL GA NC SC
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 28], spread: 0.75, thorns: sometimes, details: crooked}
    leaf: {arrangement: [alternate, whorled], persistence: [evergreen, deciduous], length_in: [1, 2.75], outline: [oblanceolate, obovate], ratio: 2.7, tip: round, stalk: 0.1, color: dark, underside: [rusty, white-felt], details: [clustered, glossy]}
    fruit: {size_in: 0.45, ratio: 1.35}
    bark: {type: furrowed, color: red-brown, twig: cinnamon}
    account:
      look_for: Small, blunt leaves that gleam gold or copper underneath, on a thorny, wind-shaped tree behind the dunes.
      description: A scrubby tree of the Sea Islands and Florida's sand ridges, named for young branches that bend double without snapping. The metallic sheen comes from silky hairs all lying in one direction.
      size: Most are 6 to 20 ft tall; sheltered trees approach 30 ft.
      leaves: Alternate or tufted, untoothed and 1 to 2¾ in long, broadest near the tip. The silk below is sometimes silvery, and most leaves last through winter.
      flowers: Minute and white, on slender, silky stalks in round bunches in May and June.
      fruit: Black, oval and nearly ½ in long, tipped with a bristle, in early fall.
      bark: Reddish brown to gray, fissured into narrow, flat ridges.
      twigs: Covered in tawny down, often spine-tipped, with milky sap.
      habitat: Coastal dunes, maritime forest edges, shell middens and inland sand pine scrub.
    similar:
      Sideroxylon lanuginosum: Leaf undersides are loosely woolly and dull, never shining.
      Persea humilis: Thornless, with pointed, aromatic leaves that are also bronze-silky below.
