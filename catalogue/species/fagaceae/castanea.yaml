shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: [coarse, toothed], veins: straight, stalk: 0.08, autumn: yellow}
  flower: {color: [cream, white, yellow], type: catkin}
  fruit: {type: bur, color: [brown, green], details: spiny}
species:
  - id: 404
    latin: Castanea dentata
    name: American chestnut
    states: AL CT DC DE FL GA IL IN KY LA MA MD ME MI MS NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 100], spread: 0.7}
    leaf: {length_in: [3.5, 12], outline: [lance, oblong, elliptic, oblanceolate], ratio: 3.2, tip: [taper, acute], base: wedge, color: green, underside: green}
    flower: {size_in: 7, posture: erect}
    fruit: {size_in: 2.3}
    bark: {type: interlacing, color: gray-brown, twig: red-brown}
    account:
      look_for: Long, canoe-shaped, hairless leaves with hooked teeth, usually on sprouts around a dead gray stem.
      description: Once a giant of the Appalachian forest, the chestnut was felled by an Asian bark fungus discovered in New York in 1904. Billions of trees died within fifty years. The roots live on and keep sending up shoots, which the blight usually girdles before they can flower. Planted Chinese chestnuts differ in their glossy leaves, downy beneath.
      size: Now mostly 10 to 30 ft tall; formerly 100 ft, with a trunk 5 ft or more thick.
      leaves: Alternate, thin and 3½ to 12 in long, tapered at both ends and dull green on both sides. Each straight vein ends in a curved, bristle-tipped tooth.
      flowers: Creamy, heavy-smelling catkins 6 to 8 in long spread from the shoot tips in June and July.
      fruit: A bur 2 to 2½ in across, densely set with needle-sharp spines, opening in fall on two or three flat-sided brown nuts.
      bark: Smooth and olive-brown on sprouts, often split by orange cankers; broadly flat-ridged on large trunks.
      twigs: Hairless and chestnut brown, with small, egg-shaped buds set singly.
      habitat: Dry, acid slopes and ridges, with oaks and mountain laurel.
    similar:
      Castanea pumila: Leaves are shorter and white-downy beneath, and the small bur holds one nut.
      Quercus montana: Leaves have rounded teeth without bristles, and buds cluster at the twig tip.
      Fagus grandifolia: Leaves are half as long with small teeth, and the buds are long and slender.
  - id: 405
    latin: Castanea ozarkensis
    name: Ozark chinquapin
    other_names: [Ozark chinkapin, Ozark chestnut]
    synonyms: [Castanea pumila var. ozarkensis]
    states: AL AR LA MO MS OK
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 65], spread: 0.75, stems: 3}
    leaf: {length_in: [5, 9], outline: [oblong, oblanceolate, obovate, lance, elliptic], ratio: 2.7, tip: [taper, acute], base: round, color: yellow-green, underside: [pale, hairy]}
    flower: {size_in: 6}
    fruit: {size_in: 1.2, cluster: spike, count: 5}
    bark: {type: furrowed, color: gray-brown, twig: gray}
    account:
      look_for: Large, saw-toothed chestnut leaves with pale undersides, and strings of small spiny burs that hold one nut each.
      description: This was a canopy tree of the Ozark and Ouachita highlands until chestnut blight reached them in the mid-1900s. It persists mainly as clumps of stump sprouts, sometimes beside the rot-resistant logs of the original trunks.
      size: Sprouts reach 10 to 30 ft; unblighted trees grow to 65 ft.
      leaves: Alternate and 5 to 9 in long, often widest above the middle, with long, coarse, bristle-tipped teeth. Sun leaves are finely downy beneath.
      flowers: Whitish, strong-scented spikes 4 to 8 in long, in late May and June.
      fruit: Burs about 1¼ in across, with hairy spines, splitting in two in September to free a round, dark brown nut.
      bark: Gray-brown, with broad, flat, parallel ridges on older stems.
      twigs: Gray, fairly stout and hairless by late summer.
      habitat: Dry upper slopes and ridges on acid chert or sandstone.
    similar:
      Castanea pumila: Leaves are mostly under 6 in long with shallower teeth, on woolly twigs.
      Quercus muehlenbergii: Leaf teeth end in a tiny knob instead of a bristle, and the fruit is an acorn.
  - id: 406
    latin: Castanea pumila
    name: Allegheny chinquapin
    other_names: [Chinquapin, Allegheny chinkapin, Dwarf chestnut]
    synonyms: [Castanea alnifolia, Castanea ashei, Castanea floridana]
    states: AL AR DC DE FL GA IN KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 50], spread: 1, stems: 5}
    leaf: {length_in: [3, 6], outline: [elliptic, oblong, obovate], ratio: 2.4, tip: [acute, round], base: round, color: yellow-green, underside: [white-felt, hairy]}
    flower: {size_in: 5, posture: erect}
    fruit: {size_in: 1.1, cluster: spike, count: 4}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: brown, relief: fine}
    account:
      look_for: Bristle-toothed leaves that are white and velvety beneath, with clusters of inch-wide prickly burs.
      description: A small cousin of the chestnut, growing as a spreading shrub or a short, several-trunked tree. Chestnut blight injures it less severely, so it still fruits in the wild. In often-burned pinelands it runs underground and makes waist-high patches. American chestnut sprouts in the same woods have longer, hairless leaves and smooth twigs.
      size: From 3 to 25 ft tall as a rule, and rarely a tree of up to 50 ft.
      leaves: Alternate, oblong and 3 to 6 in long, short-pointed or blunt, with a parallel vein running to each shallow tooth. They unfold tinged with red, mature firm and bright yellow-green above, and turn dull yellow in fall.
      flowers: Upright or spreading creamy spikes 4 to 6 in long, with a musky odor, from May to July. The tiny female flowers sit at the base of the shorter spikes.
      fruit: A bur ¾ to 1½ in across that gapes like a clam in early fall, showing one glossy, pointed, dark brown nut. It is rounded all the way around, never flat-sided like a chestnut.
      bark: Gray-brown tinged with red, shallowly split into plates.
      twigs: Slender and gray-woolly in their first year, with downy, egg-shaped buds set singly.
      habitat: Dry, open oak and pine woods, sandhills and rocky ridges, up to about 4,500 ft.
    similar:
      Castanea dentata: Leaves are longer, long-pointed and hairless, and the bur is twice as wide.
      Quercus prinoides: Leaf teeth are blunt and few, and it bears acorns.
