id: tour-126216
region: gyeongbuk
lat: 35.795241
lng: 129.350472
address: 경상북도 경주시 석굴로 238
importance: 3
category: history
placeType: temple
designation: national-treasure
era: unified-silla
worldHeritageId: 736
isTop100: true
texts:
  ko:
    name: 석굴암
    description: 자연 동굴처럼 보이지만 사람이 쌓은 건축입니다. 751년부터 774년까지 신라의 석공들은 흰 화강암을 다듬어 방을 짜고, 360여 개의 돌로 둥근 천장을 올린 뒤 흙을 덮었습니다. 한가운데 앉은 부처는 동해 쪽을 바라보며 오른손으로 땅을 가리킵니다. 깨달음의 순간을 나타내는 손 모양입니다. 둘레의 벽에는 보살과 제자, 수호신이 늘어서 있습니다. 보존을 위해 유리 너머로만 볼 수 있으니, 통로 양옆에서 주먹을 치켜든 금강역사부터 천천히 살펴보십시오.
  en:
    name: Seokguram Grotto
    description: This looks like a cave, but it is a building. Between 751 and 774, Silla masons assembled it from white granite, closed the dome with some 360 stones and covered it with earth. The seated Buddha gazes toward the eastern sea, his right hand reaching for the ground in the gesture of enlightenment. Bodhisattvas, disciples and guardians line the walls around him. Glass now protects the chamber, so take your time, beginning with the two muscular guards who raise their fists beside the passage.
  ja:
    name: 石窟庵
    description: 洞窟のように見えますが、人が組み上げた建築です。751年から774年にかけて、新羅の石工が白い花崗岩で部屋を造り、約360個の石で丸天井を架けて土で覆いました。中央の仏は東の海の方を向き、右手で大地を指しています。悟りの瞬間を表す印です。周りの壁には菩薩や弟子、守護神が並びます。保存のためガラス越しの拝観となりますので、通路の両脇で拳を振り上げる金剛力士から、ゆっくりご覧ください。
  zh-Hans:
    name: 石窟庵
    description: 这里看似天然洞穴，其实是一座人工建筑。751年至774年间，新罗石匠用白色花岗岩砌出石室，以约360块石材合成穹顶，再覆上泥土。正中的坐佛面朝东边的大海，右手指地，表现的是成道的瞬间。四周石壁上排列着菩萨、弟子和护法神。为了保护文物，如今只能隔着玻璃瞻仰，不妨从通道两侧举拳的金刚力士看起，慢慢欣赏。
  es:
    name: Gruta de Seokguram
    description: Parece una cueva, pero es un edificio. Entre 751 y 774, los canteros de Silla lo armaron con granito blanco, cerraron la cúpula con unas 360 piedras y lo cubrieron de tierra. El Buda sentado mira hacia el mar, al este, y señala el suelo con la mano derecha, el gesto de la iluminación. Lo rodean bodhisattvas, discípulos y guardianes. Un cristal protege hoy la cámara, así que observe con calma, empezando por los dos musculosos guardias que alzan el puño junto al pasillo.
  pt:
    name: Gruta de Seokguram
    description: Parece uma caverna, mas é uma construção. Entre 751 e 774, os canteiros de Silla a montaram com granito branco, fecharam a cúpula com cerca de 360 pedras e cobriram tudo de terra. O Buda sentado olha para o mar, a leste, e aponta o chão com a mão direita, no gesto da iluminação. Ao redor, alinham-se bodisatvas, discípulos e guardiões. Hoje um vidro protege a câmara, então observe com calma, começando pelos dois guardas musculosos que erguem o punho junto à passagem.
  vi:
    name: Am Seokguram
    description: Trông như hang động, nhưng đây là một công trình nhân tạo. Từ năm 751 đến 774, thợ đá Silla ghép gian phòng bằng đá hoa cương trắng, khép mái vòm bằng khoảng 360 phiến đá rồi phủ đất lên. Đức Phật ngồi hướng ra biển phía đông, tay phải chỉ xuống đất, thể hiện khoảnh khắc giác ngộ. Quanh vách là các vị Bồ Tát, đệ tử và hộ pháp. Gian thờ nay có kính bảo vệ, bạn hãy ngắm thật chậm, bắt đầu từ hai lực sĩ giơ nắm đấm bên lối vào.
  th:
    name: ถ้ำซอกกูรัม
    description: ที่นี่ดูเหมือนถ้ำ แต่แท้จริงเป็นสิ่งก่อสร้าง ระหว่าง ค.ศ. 751 ถึง 774 ช่างหินชิลลาประกอบห้องขึ้นจากหินแกรนิตขาว ก่อหลังคาโดมด้วยหินราว 360 ก้อน แล้วกลบด้วยดิน พระพุทธรูปประทับนั่งหันไปทางทะเลด้านตะวันออก พระหัตถ์ขวาชี้ลงพื้นในปางมารวิชัยซึ่งสื่อถึงการตรัสรู้ ผนังโดยรอบเรียงรายด้วยพระโพธิสัตว์ พระสาวก และเทพผู้พิทักษ์ ปัจจุบันต้องชมผ่านกระจก จึงควรค่อย ๆ ดู เริ่มจากทวารบาลร่างกำยำสององค์ที่ชูกำปั้นอยู่ข้างทางเดิน
  id:
    name: Gua Seokguram
    description: Tampaknya seperti gua, padahal ini sebuah bangunan. Antara 751 dan 774, tukang batu Silla menyusunnya dari granit putih, menutup kubahnya dengan sekitar 360 batu, lalu menimbunnya dengan tanah. Sang Buddha duduk menghadap laut di timur, tangan kanannya menunjuk bumi sebagai tanda pencerahan. Bodhisatwa, murid, dan dewa pelindung berjajar di dinding sekelilingnya. Ruangan ini kini dilindungi kaca, jadi amatilah perlahan, mulai dari dua penjaga berotot yang mengangkat tinju di sisi lorong.
