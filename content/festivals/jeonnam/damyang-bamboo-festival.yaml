id: tour-506480
region: jeonnam
lat: 35.325206
lng: 126.98789
address: 전남광주통합특별시 담양군 담양읍 죽녹원로 130
importance: 2
startDate: '2026-05-01'
endDate: '2026-05-05'
texts:
  ko:
    name: 담양 대나무축제
    description: 죽순이 땅을 뚫고 올라올 무렵, 오랜 죽공예의 고장 담양이 대나무를 주제로 잔치를 엽니다. 죽녹원과 그 앞 강변에서 체험과 공연이 이어지고, 밤에는 높이 솟은 줄기 사이로 조명이 켜집니다. 댓잎 스치는 소리를 들으며 걸은 뒤에는 대나무 통에 지은 대통밥을 맛보시기 바랍니다.
  en:
    name: Damyang Bamboo Festival
    description: As new shoots push through the soil, Damyang, long a center of bamboo craft, celebrates its signature plant. Workshops and performances fill the Juknokwon grove and the riverside below it, and at night lights come on among the towering stems. Walk beneath the rustling leaves, then try daetongbap, rice steamed inside a section of bamboo.
  ja:
    name: 潭陽竹祭り
    description: たけのこが顔を出すころ、古くからの竹細工の里、潭陽で竹の祭りが開かれます。竹緑苑とその前の川辺で体験や公演が続き、夜には高く伸びた竹の間に明かりがともります。葉ずれの音を聞きながら歩いたあとは、竹筒で炊いたご飯、テトンパプを味わってみてください。
  zh-Hans:
    name: 潭阳竹子节
    description: 春笋破土的时节，历来以竹编闻名的潭阳为竹子办起庆典。竹绿苑和苑前的河畔体验、演出不断，入夜后高耸的竹竿间亮起灯光。听着竹叶沙沙走上一程，再尝尝当地的竹筒饭。
  es:
    name: Festival del Bambú de Damyang
    description: Cuando asoman los nuevos brotes, Damyang, antiguo centro de la artesanía del bambú, celebra su planta emblemática. Talleres y actuaciones llenan el bosque Juknokwon y la ribera vecina, y de noche se encienden luces entre los altos tallos. Camine bajo el rumor de las hojas y pruebe después el daetongbap, arroz cocido dentro de una caña.
  pt:
    name: Festival do Bambu de Damyang
    description: Quando os novos brotos rompem a terra, Damyang, antigo centro do artesanato em bambu, celebra sua planta símbolo. Oficinas e apresentações ocupam o bosque Juknokwon e a beira do rio, e à noite luzes se acendem entre as hastes altas. Caminhe sob o farfalhar das folhas e depois prove o daetongbap, arroz cozido dentro de um gomo de bambu.
  vi:
    name: Lễ hội tre Damyang
    description: Khi măng đội đất nhú lên, Damyang, vùng nghề tre lâu đời, mở hội tôn vinh loài cây của mình. Các buổi trải nghiệm và biểu diễn diễn ra ở rừng Juknokwon cùng bờ sông phía trước, đêm đến đèn sáng giữa những thân tre cao vút. Dạo dưới tiếng lá xào xạc xong, hãy nếm daetongbap, món cơm hấp trong ống tre.
  th:
    name: เทศกาลไผ่ทัมยัง
    description: เมื่อหน่อไม้แทงพ้นดิน ทัมยังซึ่งเป็นถิ่นหัตถกรรมไม้ไผ่มาช้านานจะจัดงานฉลองพืชประจำเมือง ป่าไผ่ชุงนกวอนและริมแม่น้ำด้านหน้ามีกิจกรรมกับการแสดง ตกค่ำมีแสงไฟส่องระหว่างลำไผ่สูง เดินฟังเสียงใบไผ่เสียดสีแล้วลองชิมแททงบับ ข้าวที่นึ่งในกระบอกไม้ไผ่
  id:
    name: Festival Bambu Damyang
    description: Saat rebung menembus tanah, Damyang, sentra kerajinan bambu sejak lama, merayakan tanaman khasnya. Lokakarya dan pertunjukan memenuhi hutan Juknokwon serta tepi sungai di depannya, dan pada malam hari lampu menyala di antara batang yang menjulang. Berjalanlah di bawah gemerisik daun, lalu cicipi daetongbap, nasi yang dikukus dalam ruas bambu.
