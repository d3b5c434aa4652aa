shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: looping, autumn: yellow}
  flower: {color: white, type: bell, petals: 5, eye: yellow, posture: hanging}
  fruit: {type: capsule, also: nut, color: [gray, tan, green], posture: hanging, parts: 3, details: [calyx, hairy]}
  bark: {type: smooth}
species:
  - id: 969
    latin: Styrax americanus
    name: American snowbell
    other_names: [Storax]
    synonyms: [Styrax americana, Styrax pulverulentus]
    states: AL AR FL GA IL IN KY LA MO MS NC OH OK SC TN TX VA
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 15], spread: 0.8, density: sparse}
    leaf: {length_in: [1, 3.5], outline: [elliptic, obovate, ovate], ratio: 2.1, margin: [entire, fine, toothed], tip: [acute, taper], base: wedge, stalk: 0.07, color: green, underside: [green, hairy]}
    flower: {size_in: 0.55, cluster: axil, count: 3}
    fruit: {size_in: 0.3, cluster: axil, count: 2}
    bark: {color: dark-gray, twig: gray-brown}
    account:
      look_for: Small white bells with five curled-back petals, hanging along the thin zigzag twigs of a swamp shrub.
      description: Delicate in flower and nearly anonymous afterward, this shrub stands in places that flood each winter. In any season, look for its scurfy, scaleless buds, stacked one above another over each leaf scar.
      size: Usually 5 to 10 ft tall, rarely a 15 ft tree.
      leaves: Alternate, elliptic and 1 to 3½ in long, with a smooth edge or a few irregular low teeth. Most are hairless, but pineland plants can be downy below.
      flowers: Fragrant and about ½ in long, with a bundle of yellow anthers, 1 to 4 together from April to June.
      fruit: A dry, gray-felted ball about ⅓ in wide, seated in a small cup and holding one hard seed.
      bark: Dark gray, thin and even.
      twigs: Dusted with star-shaped hairs while new, and lacking an end bud.
      habitat: Cypress and hardwood swamps, oxbows, stream edges and wet flatwoods.
    similar:
      Styrax grandifolius: An upland shrub with much broader leaves and flowers in long strings.
      Halesia carolina: Bells are four-lobed, and the large fruit is winged.
  - id: 970
    latin: Styrax grandifolius
    name: Bigleaf snowbell
    other_names: [Bigleaf storax]
    synonyms: [Styrax grandifolia]
    states: AL AR FL GA IL IN KY LA MS NC OH SC TN TX VA
    frequency: occasional
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 20], spread: 0.9}
    leaf: {length_in: [2.5, 7], outline: [obovate, elliptic, round], ratio: 1.5, margin: [entire, fine, toothed], tip: [acute, taper], base: wedge, stalk: 0.07, color: dark, underside: [hairy, white-felt, pale]}
    flower: {size_in: 0.8, cluster: raceme, count: 10}
    fruit: {size_in: 0.35, cluster: raceme, count: 4}
    bark: {color: dark-brown, twig: tan}
    account:
      look_for: Broad, short-pointed leaves, gray and velvety beneath, half hiding drooping strings of white flowers.
      description: A shade-tolerant shrub or little tree that suckers into open colonies under southern hardwoods. Its level branches and wide leaves are easily passed off as those of a sapling until the blossoms appear.
      size: Mostly 6 to 12 ft tall, occasionally 20 ft.
      leaves: Alternate, 2½ to 7 in long and usually widest above the middle, untoothed or with a few tiny, distant points on the edge.
      flowers: Sweet-scented and about ¾ in long, with 5 spreading petals, up to 20 in a cluster 2 to 6 in long in April and May.
      fruit: Round, hard and downy, about ⅓ in across, with a short beak, maturing in early fall.
      bark: Dark brown to gray, smooth or faintly streaked.
      twigs: Scurfy and tan, with fuzzy, thumb-shaped buds set one over another.
      habitat: Well-drained wooded slopes, ravines and bluffs.
    similar:
      Styrax americanus: A wetland plant with small leaves and flowers in ones to fours.
      Halesia diptera: Longer-stalked leaves are green beneath, and the fruit is flat and winged.
  - id: 971
    latin: Styrax platanifolius
    name: Sycamore-leaf snowbell
    other_names: [Texas snowbell, Sycamoreleaf snowbell]
    synonyms: [Styrax texanus, Styrax youngiae]
    states: TX
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: open, height_ft: [5, 18], spread: 0.9}
    leaf: {type: [simple, palmate-lobed], length_in: [1.75, 4], outline: [round, ovate, heart], ratio: 1.1, margin: [entire, wavy, coarse], tip: [round, acute], base: heart, stalk: 0.17, lobes: [3, 5], lobe_tip: [round, pointed], sinus: 0.15, color: light, underside: [green, white-felt, hairy]}
    flower: {size_in: 0.7, cluster: raceme, count: 4}
    fruit: {size_in: 0.35, cluster: raceme, count: 2}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: Nearly round, often angular leaves and hanging white bells, on a shrub clinging to a limestone canyon wall.
      description: Goats and deer have browsed it out of nearly every place that they can reach, leaving plants mainly on cliffs. One race with silver-backed leaves, the Texas snowbell, is federally endangered.
      size: Usually 5 to 12 ft tall, seldom 18 ft.
      leaves: Alternate, 1¾ to 4 in long and about as wide, with a flat or heart-shaped base. The edge is even or has a few blunt, lobelike points, and the underside ranges from bald to white-felted.
      flowers: About ¾ in long, with 5 petals around orange-yellow anthers, a few to a cluster in April and May.
      fruit: A dry globe about ⅓ in wide that cracks in three to drop a shiny brown seed.
      bark: Gray and smooth on slim, leaning stems.
      twigs: Thin and somewhat crooked, with small felted buds.
      habitat: Ledges above spring-fed streams on the Edwards Plateau, and very locally in the Davis Mountains.
    similar:
      Cercis canadensis: Leaf veins fan out from the base, and it has pink flowers and flat pods.
  - id: 972
    latin: Styrax redivivus
    name: California snowdrop bush
    other_names: [Snowdrop bush, California snowbell, California storax]
    synonyms: [Styrax californicus, Styrax officinalis var. redivivus]
    states: CA
    frequency: scarce
    plant: {habit: shrub, form: bushy, height_ft: [4, 13], spread: 0.9}
    leaf: {length_in: [1, 3], outline: [round, ovate, obovate], ratio: 1.2, margin: entire, tip: round, base: round, stalk: 0.17, color: green, underside: [hairy, pale]}
    flower: {size_in: 0.85, cluster: raceme, petals: 6, count: 3}
    fruit: {color: [tan, brown, green], size_in: 0.5, cluster: raceme, count: 2}
    bark: {color: light-gray, twig: gray}
    account:
      look_for: Waxy white flowers like dangling orange blossoms, among soft, round leaves on a dry foothill slope.
      description: One of the few winter-bare shrubs in the chaparral, scattered and never abundant. It grows slowly, resprouts after fire, and closely resembles a Mediterranean species with which it was long combined.
      size: From 4 to 13 ft tall, with several erect stems.
      leaves: Alternate, untoothed and 1 to 3 in long, nearly as broad, smooth green above and grayish with fine hair below.
      flowers: Fragrant and up to 1 in long, with 5 to 8 petals around a column of stamens, in small clusters from April to June.
      fruit: A tan ball ½ in wide whose thin husk splits from a large, polished, nutlike seed.
      bark: Light gray and smooth, conspicuous in winter.
      twigs: Zigzag and grayish, downy at the tips.
      habitat: Chaparral and foothill woodland around the Sacramento Valley and in the southern California mountains, below 5,000 ft.
    similar:
      Cercis occidentalis: Hairless leaves are heart-shaped, with veins radiating from the base.
      Philadelphus lewisii: Leaves are opposite, and the four-petaled flowers face outward.
