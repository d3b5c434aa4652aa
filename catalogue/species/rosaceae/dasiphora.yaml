species:
  - id: 791
    latin: Dasiphora fruticosa
    name: Shrubby cinquefoil
    other_names: [Potentilla, Bush cinquefoil, Golden hardhack]
    synonyms: [Potentilla fruticosa, Pentaphylloides floribunda, Dasiphora floribunda]
    states: AZ CA CO CT IA ID IL IN MA ME MI MN MT ND NH NJ NM NV NY OH OR PA SD UT VT WA WI WY
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [0.4, 6], spread: 1.2, density: dense}
    leaf: {type: [pinnate, palmate, trifoliate], arrangement: alternate, persistence: deciduous, length_in: [0.6, 1.5], outline: [elliptic, oblong, linear], ratio: 3.8, margin: entire, tip: acute, base: wedge, veins: faint, leaflets: [3, 7], leaflet_in: 0.6, color: gray-green, underside: [hairy, pale], details: rolled}
    flower: {color: [yellow, cream], type: open, size_in: 1, petals: 5, eye: yellow}
    fruit: {type: nutlets, color: [brown, tan], size_in: 0.25, posture: erect, details: [hairy, calyx]}
    bark: {type: shaggy, color: red-brown, twig: red-brown, relief: fine}
    account:
      look_for: Buttercup-yellow flowers all summer on a low bush with small, silky leaves of five narrow leaflets.
      description: A cold-hardy shrub found around the Northern Hemisphere, and the same plant that is sold for gardens as potentilla. In the West it dots high meadows by the thousand. In the East a wild stand is a reliable sign of lime-rich groundwater.
      size: Rounded and 1 to 3 ft tall, occasionally 6 ft, or nearly flat in the far north.
      leaves: Alternate and up to 1½ in long, with 5 (sometimes 3 or 7) untoothed leaflets crowded so closely that they look like fingers. The edges roll under.
      flowers: About 1 in wide, with five round, bright yellow or sometimes creamy petals, alone or a few together at the twig tips from June to September.
      fruit: A tuft of tiny, hairy seeds inside a dry brown husk of sepals, lasting through winter.
      bark: Red-brown, shredding in fine, papery strips.
      twigs: Thin and silky, sheathed at each leaf by a papery scale.
      habitat: Mountain meadows, tundra, fens, limestone ledges and cold shores, up to about 12,000 ft.
    similar:
      Purshia tridentata: Leaves are undivided wedges with three teeth, and the flowers are paler and smaller.
      Hypericum kalmianum: Yellow flowers have a puff of stamens, and the leaves are undivided and opposite.
