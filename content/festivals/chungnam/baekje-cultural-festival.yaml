id: tour-952988
region: chungnam
lat: 36.279025
lng: 126.912881
address: 충청남도 부여군 부여읍 정림로 83
importance: 3
startDate: '2026-10-03'
endDate: '2026-10-11'
texts:
  ko:
    name: 백제문화제
    description: 부여는 사비라 불리던 시절, 세련된 예술로 이름난 백제의 마지막 도읍이었습니다. 1955년 이곳에서 올린 제사가 옛 왕국을 기리는 큰 가을 축제로 이어졌습니다. 백제 옷차림의 행렬이 거리를 지나고 제례와 공연, 체험이 곳곳에서 열립니다. 밤에 불 밝힌 유적을 거닐고, 정림사지의 오층석탑도 함께 찾아보시기 바랍니다.
  en:
    name: Baekje Cultural Festival
    description: Under the name Sabi, Buyeo was the last capital of Baekje, a kingdom admired for its refined art. A memorial rite held here in 1955 has grown into a large autumn festival in its honor. Costumed processions pass through town, alongside ceremonies, performances and workshops. Stroll among the illuminated ruins at night, and seek out the five-story pagoda at Jeongnimsa Temple Site.
  ja:
    name: 百済文化祭
    description: 扶余はかつて泗沘と呼ばれ、洗練された芸術で知られる百済の最後の都でした。1955年にここで営まれた祭祀が、古の王国をしのぶ秋の大きな祭りになりました。百済の装束の行列が町を進み、祭礼や公演、体験が各所で開かれます。夜は照らされた遺跡を歩き、定林寺址の五重石塔も訪ねてみてください。
  zh-Hans:
    name: 百济文化节
    description: 扶余古称泗沘，是以精致艺术著称的百济最后的都城。1955年在这里举行的一场祭祀，发展成了纪念古国的秋季盛会。身着百济服饰的队伍穿城而过，祭礼、演出和体验活动遍布各处。夜里可以漫步亮灯的遗址，顺道看看定林寺址的五层石塔。
  es:
    name: Festival Cultural de Baekje
    description: Con el nombre de Sabi, Buyeo fue la última capital de Baekje, reino admirado por su arte refinado. Un rito celebrado aquí en 1955 se ha convertido en una gran fiesta otoñal en su honor. Desfiles de época recorren la ciudad, entre ceremonias, espectáculos y talleres. Pasee de noche por las ruinas iluminadas y busque la pagoda de cinco pisos de Jeongnimsa.
  pt:
    name: Festival Cultural de Baekje
    description: Com o nome de Sabi, Buyeo foi a última capital de Baekje, reino admirado por sua arte refinada. Um rito realizado aqui em 1955 virou uma grande festa de outono em sua homenagem. Cortejos em trajes de época cruzam a cidade, entre cerimônias, espetáculos e oficinas. Passeie à noite pelas ruínas iluminadas e procure o pagode de cinco andares de Jeongnimsa.
  vi:
    name: Lễ hội văn hóa Baekje
    description: Với tên Sabi, Buyeo là kinh đô cuối cùng của Baekje, vương quốc nổi tiếng về nghệ thuật tinh tế. Một lễ tế tổ chức ở đây năm 1955 đã lớn thành hội mùa thu tưởng nhớ nước xưa. Đoàn rước mặc cổ phục đi qua phố, cùng nghi lễ, biểu diễn và trải nghiệm. Buổi tối, hãy dạo giữa di tích sáng đèn và tìm đến tháp đá năm tầng ở nền chùa Jeongnimsa.
  th:
    name: เทศกาลวัฒนธรรมแพ็กเจ
    description: พูยอในชื่อเดิมว่าซาบีเป็นราชธานีสุดท้ายของแพ็กเจ อาณาจักรที่เลื่องชื่อด้านศิลปะอันประณีต พิธีเซ่นไหว้ที่จัดขึ้นที่นี่ใน ค.ศ. 1955 เติบโตเป็นเทศกาลใหญ่ประจำฤดูใบไม้ร่วง ขบวนชุดโบราณเคลื่อนผ่านเมือง พร้อมพิธีกรรม การแสดง และกิจกรรม ยามค่ำลองเดินชมโบราณสถานประดับไฟและแวะดูเจดีย์ห้าชั้นที่วัดชองนิมซา
  id:
    name: Festival Budaya Baekje
    description: Dengan nama Sabi, Buyeo adalah ibu kota terakhir Baekje, kerajaan yang dikagumi karena seninya yang halus. Upacara peringatan di sini pada 1955 tumbuh menjadi festival besar musim gugur. Arak-arakan berkostum melintasi kota, disertai ritual, pertunjukan, dan lokakarya. Susuri reruntuhan yang bercahaya pada malam hari dan temukan pagoda lima tingkat di Situs Kuil Jeongnimsa.
