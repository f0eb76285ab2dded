id: tour-250364
region: seoul
lat: 37.556011
lng: 126.971625
address: 서울특별시 중구 통일로 1
importance: 2
category: history
placeType: landmark
designation: historic-site
era: colonial-period
closedWeekdays: [monday]
texts:
  ko:
    name: 문화역서울284
    description: 푸른 돔을 얹은 이 붉은 벽돌 건물은 1925년 경성역으로 지어진 옛 서울역입니다. 당시에는 여기서 기차를 타고 만주를 거쳐 유럽까지 갈 수 있었고, 전쟁 뒤에는 일자리를 찾아 상경한 사람들이 처음 만나는 서울이었습니다. 2004년 고속철도 역사에 임무를 넘긴 뒤 복원되어 전시 공간이 되었으며, 이름의 숫자는 옛 사적 번호입니다. 전시 기간에는 돌기둥이 늘어선 중앙홀과 대합실, 양식당이 있던 2층을 둘러볼 수 있습니다.
  en:
    name: Culture Station Seoul 284
    description: This red brick building with a green dome is the old Seoul Station, completed in 1925 under Japanese rule. Passengers could once travel from here through Manchuria toward Europe, and after the Korean War it gave job seekers from the countryside their first sight of the capital. Replaced by the high-speed rail terminal in 2004, it was restored as an arts venue named for its historic site number. During exhibitions, explore the stone-columned central hall, the waiting rooms and the former Western restaurant upstairs.
  ja:
    name: 文化駅ソウル284
    description: 緑のドームを頂くこの赤煉瓦の建物は、日本統治下の1925年に完成した旧ソウル駅です。かつてはここから満州を経てヨーロッパへ向かうことができ、朝鮮戦争の後は、職を求めて上京した人々が最初に目にするソウルでした。2004年に高速鉄道の駅舎へ役目を譲り、復元されて芸術の場となりました。名前の数字は史跡の指定番号です。展示の期間中は、石柱が並ぶ中央ホールや待合室、洋食堂があった二階を見学できます。
  zh-Hans:
    name: 文化站首尔284
    description: 这座带绿色穹顶的红砖建筑是旧首尔站，1925年在日本殖民时期落成。当年旅客可以从这里经中国东北前往欧洲；朝鲜战争之后，它又是进京谋生的人们第一眼看到的首尔。2004年高铁车站接替了它，修复后这里成为艺术空间，名称中的数字是它的史迹编号。展览期间，可以参观石柱林立的中央大厅、候车室，以及楼上昔日的西餐厅。
  es:
    name: Estación Cultural Seúl 284
    description: Este edificio de ladrillo rojo y cúpula verde es la antigua estación de Seúl, terminada en 1925 bajo dominio japonés. Desde aquí se podía viajar hacia Europa por Manchuria y, tras la guerra de Corea, era lo primero que veían de la capital quienes llegaban del campo buscando trabajo. Sustituida en 2004 por la terminal de alta velocidad, se restauró como espacio artístico, cuyo nombre lleva su número de sitio histórico. Durante las exposiciones, recorra el vestíbulo de columnas, las salas de espera y el antiguo restaurante occidental del piso superior.
  pt:
    name: Estação Cultural Seul 284
    description: Este prédio de tijolos vermelhos e cúpula verde é a antiga estação de Seul, concluída em 1925 sob o domínio japonês. Daqui se podia viajar rumo à Europa pela Manchúria e, após a Guerra da Coreia, era a primeira visão da capital para quem vinha do campo em busca de trabalho. Substituída em 2004 pelo terminal de alta velocidade, foi restaurada como espaço de arte, batizado com seu número de sítio histórico. Durante as exposições, percorra o saguão de colunas, as salas de espera e o antigo restaurante ocidental no andar superior.
  vi:
    name: Ga Văn hóa Seoul 284
    description: Tòa nhà gạch đỏ mái vòm xanh này là ga Seoul cũ, hoàn thành năm 1925 thời Nhật trị. Hành khách từng có thể đi từ đây qua Mãn Châu sang châu Âu, và sau Chiến tranh Triều Tiên, đây là hình ảnh đầu tiên về thủ đô của người quê lên tìm việc. Nhường vai trò cho ga cao tốc năm 2004, tòa nhà được phục hồi thành không gian nghệ thuật, mang tên theo số hiệu di tích. Khi có triển lãm, hãy thăm sảnh chính với hàng cột đá, các phòng đợi và nhà hàng Âu cũ trên lầu.
  th:
    name: สถานีวัฒนธรรมโซล 284
    description: อาคารอิฐแดงยอดโดมสีเขียวนี้คือสถานีโซลหลังเก่า สร้างเสร็จใน ค.ศ. 1925 สมัยญี่ปุ่นปกครอง ผู้โดยสารเคยเดินทางจากที่นี่ผ่านแมนจูเรียไปยุโรปได้ และหลังสงครามเกาหลี ที่นี่คือภาพแรกของเมืองหลวงสำหรับคนชนบทที่มาหางาน เมื่อสถานีรถไฟความเร็วสูงมาแทนใน ค.ศ. 2004 จึงบูรณะเป็นพื้นที่ศิลปะและตั้งชื่อตามเลขทะเบียนโบราณสถาน ช่วงมีนิทรรศการสามารถชมโถงกลางเสาหิน ห้องพักผู้โดยสาร และอดีตภัตตาคารตะวันตกชั้นบน
  id:
    name: Stasiun Budaya Seoul 284
    description: Gedung bata merah berkubah hijau ini adalah Stasiun Seoul lama, yang rampung pada 1925 di bawah kekuasaan Jepang. Dahulu penumpang dapat berangkat dari sini melalui Manchuria menuju Eropa, dan seusai Perang Korea inilah wajah pertama ibu kota bagi pencari kerja dari desa. Digantikan terminal kereta cepat pada 2004, gedung dipugar menjadi ruang seni yang dinamai menurut nomor situs bersejarahnya. Saat ada pameran, jelajahi aula berpilar batu, ruang tunggu, dan bekas restoran Barat di lantai atas.
