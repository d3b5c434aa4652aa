shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: fine, base: wedge, veins: looping, stalk: 0.06, color: green, underside: [green, hairy], autumn: red}
  flower: {color: [white, pink], type: urn, size_in: 0.33, cluster: raceme, petals: 5, count: 12}
  fruit: {type: capsule, color: brown, ratio: 0.75, cluster: raceme, parts: 5, details: [beaked, calyx]}
species:
  - id: 281
    latin: Eubotrys racemosus
    name: Swamp sweetbells
    other_names: [Swamp doghobble, Sweetbells, Swamp fetterbush]
    synonyms: [Leucothoe racemosa, Eubotrys racemosa]
    states: AL CT DC DE FL GA LA MA MD MS NC NJ NY PA RI SC TN TX VA
    frequency: common
    caution:
      poison: The leaves and nectar are poisonous to people and livestock.
    plant: {habit: shrub, form: upright, height_ft: [3, 13], spread: 0.85}
    leaf: {length_in: [1, 3], outline: [elliptic, oblong, lance, oblanceolate, obovate], ratio: 2.4, tip: [acute, taper]}
    fruit: {size_in: 0.17, posture: hanging}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Stiff, nearly straight rows of narrow white bells, all hanging from one side of a leafless stalk.
      description: A suckering swamp shrub that passes for a blueberry until its flowers or dry fruit are noticed. Next spring's buds form in summer and stand out all winter as thin, reddish, catkinlike spikes.
      size: Commonly 3 to 8 ft tall, up to 13 ft in shade.
      leaves: Alternate, thin and short-stalked, 1 to 3 in long, finely toothed and sometimes hairy on the veins below. They turn scarlet late in fall.
      flowers: White or pink-tinged, fragrant, cylindrical and ⅓ in long, lined up like teeth in clusters 1 to 4 in long from March to June.
      fruit: A rounded brown capsule under ¼ in wide, with a long, persistent style and wingless seeds.
      bark: Gray-brown, developing shallow lengthwise splits.
      twigs: Slender, often red on the sunny side and green on the other.
      habitat: Acid swamps, seasonal pond margins and stream banks, mostly on the Coastal Plain.
    similar:
      Eubotrys recurvus: A mountain shrub whose flower rows curve strongly downward.
      Lyonia ligustrina: Tiny globe-shaped flowers and round capsules are in branched clusters.
      Itea virginica: Starry flowers surround the stalk, and the capsules are slender.
  - id: 282
    latin: Eubotrys recurvus
    name: Mountain sweetbells
    other_names: [Redtwig doghobble, Recurved fetterbush]
    synonyms: [Leucothoe recurva, Eubotrys recurva]
    states: AL GA KY NC OH SC TN VA WV
    frequency: occasional
    caution:
      poison: The foliage contains grayanotoxins and is dangerous if swallowed.
    plant: {habit: shrub, form: bushy, height_ft: [3, 12], spread: 1.1, density: sparse}
    leaf: {length_in: [1.5, 4], outline: [elliptic, ovate, lance], ratio: 2.5, tip: [taper, acute]}
    flower: {posture: hanging, details: bare-twig}
    fruit: {size_in: 0.2, posture: hanging}
    bark: {color: gray, twig: red}
    account:
      look_for: Down-curving, one-sided strings of white bells on red twigs, opening before the leaves on Appalachian ridges.
      description: A straggling deciduous heath that mingles with mountain laurel and rhododendron along the Blue Ridge. It is among the first shrubs to bloom at high elevations and among the brightest there in October.
      size: Usually 3 to 8 ft tall, occasionally 12 ft, with wide-spreading branches.
      leaves: Alternate and 1½ to 4 in long, thin, finely toothed and drawn to a slender point, becoming deep red before they drop.
      flowers: Tubular urns about ⅓ in long, in arched clusters up to 4 in long on the previous year's wood in April and May.
      fruit: A flattened, distinctly five-lobed capsule nearly ¼ in wide that releases winged seeds.
      bark: Grayish and thin, a little stringy with age.
      twigs: Smooth and red, carrying curved spikes of flower buds through winter.
      habitat: Heath balds, rocky oak and pine woods, granite domes and mountain bog edges.
    similar:
      Eubotrys racemosus: A lowland plant with straighter flower rows and unlobed capsules.
      Leucothoe fontanesiana: Thick, glossy evergreen leaves line long, arching stems.
      Oxydendrum arboreum: Saplings have longer leaves on longer stalks, and bloom only in summer.
