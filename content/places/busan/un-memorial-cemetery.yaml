id: tour-126195
region: busan
lat: 35.127731
lng: 129.095283
address: 부산광역시 남구 유엔평화로 93 유엔기념공원
importance: 3
category: history
placeType: monument
designation: registered-heritage
era: modern
texts:
  ko:
    name: 유엔기념공원
    description: 세계에 하나뿐인 유엔 묘지입니다. 한국전쟁 중이던 1951년, 유엔군 사령부는 여러 전장에 임시로 묻혀 있던 전사자를 이곳에 모았습니다. 한때 약 1만 1천 명이 안장되었으나 많은 유해가 고국으로 돌아갔고, 지금은 2,300여 명이 잠들어 있습니다. 영국과 튀르키예 군인이 특히 많습니다. 1955년 국회는 이 땅을 유엔에 영구히 기증하기로 결의했습니다. 장미 사이의 묘비에 적힌 나이를 읽어 보십시오. 묘역 곁의 좁은 물길에는 열일곱에 전사한 호주 병사 도은트의 이름이 붙어 있습니다.
  en:
    name: United Nations Memorial Cemetery
    description: This is the world's only United Nations cemetery. In 1951, during the Korean War, the United Nations Command gathered its dead here from temporary graves across the country. Some eleven thousand once lay in these lawns. Many were taken home, and about 2,300 remain, with especially large numbers from Britain and Türkiye. In 1955, Korea's parliament voted to grant the land in perpetuity. Read the ages on the markers among the roses. The narrow Daunt Waterway is named for an Australian soldier killed at seventeen.
  ja:
    name: 国連記念公園
    description: 世界でただ一つの国連墓地です。朝鮮戦争中の1951年、国連軍司令部が各地に仮埋葬されていた戦没者をここに集めました。一時は約1万1000人が眠っていましたが、多くは祖国へ帰り、今は約2300人が残っています。特に多いのはイギリスとトルコの兵士です。1955年、韓国の国会はこの土地を永久に提供すると決議しました。バラの間の墓標に記された年齢を読んでみてください。細いドーント水路は、17歳で戦死したオーストラリア兵にちなむ名前です。
  zh-Hans:
    name: 联合国纪念公园
    description: 这是世界上唯一的联合国墓地。1951年，朝鲜战争仍在进行，联合国军司令部把临时埋在各地的阵亡者迁葬于此。这里一度安葬约一万一千人，后来许多遗骸被送回故土，如今还有约2300人长眠，其中英国和土耳其军人尤多。1955年，韩国国会决议将这片土地永久捐给联合国。请读一读玫瑰丛间墓碑上的年龄。墓区旁那条细长的道恩特水渠，以一名十七岁阵亡的澳大利亚士兵命名。
  es:
    name: Cementerio Conmemorativo de las Naciones Unidas
    description: Es el único cementerio de las Naciones Unidas del mundo. En 1951, en plena guerra de Corea, su mando militar reunió aquí a los caídos que yacían en tumbas provisionales. Llegó a haber unos once mil. Muchos fueron repatriados y quedan cerca de 2300, con gran número de británicos y turcos. En 1955, el Parlamento coreano votó ceder el terreno a perpetuidad. Lea las edades en las lápidas, entre los rosales. El estrecho canal Daunt lleva el nombre de un soldado australiano muerto a los diecisiete años.
  pt:
    name: Cemitério Memorial das Nações Unidas
    description: Este é o único cemitério das Nações Unidas no mundo. Em 1951, em plena Guerra da Coreia, seu comando militar reuniu aqui os mortos que estavam em covas provisórias. Chegaram a ser cerca de onze mil. Muitos foram repatriados, e restam uns 2.300, com grande número de britânicos e turcos. Em 1955, o Parlamento coreano votou a cessão perpétua do terreno. Leia as idades nas lápides, entre as roseiras. O estreito canal Daunt leva o nome de um soldado australiano morto aos dezessete anos.
  vi:
    name: Nghĩa trang Tưởng niệm Liên Hợp Quốc
    description: Đây là nghĩa trang Liên Hợp Quốc duy nhất trên thế giới. Năm 1951, giữa Chiến tranh Triều Tiên, Bộ Tư lệnh Liên Hợp Quốc quy tập tử sĩ từ các mộ tạm khắp nơi về đây. Từng có khoảng mười một nghìn người yên nghỉ. Nhiều hài cốt đã hồi hương, nay còn chừng 2.300, đông nhất là lính Anh và Thổ Nhĩ Kỳ. Năm 1955, Quốc hội Hàn Quốc quyết định hiến khu đất vĩnh viễn. Hãy đọc số tuổi trên bia mộ giữa những khóm hồng. Dòng kênh nhỏ Daunt mang tên một người lính Úc tử trận năm mười bảy tuổi.
  th:
    name: สุสานอนุสรณ์สหประชาชาติ
    description: ที่นี่คือสุสานสหประชาชาติแห่งเดียวในโลก ใน ค.ศ. 1951 ระหว่างสงครามเกาหลี กองบัญชาการสหประชาชาติย้ายร่างทหารจากหลุมฝังชั่วคราวทั่วประเทศมารวมไว้ ครั้งหนึ่งมีราวหนึ่งหมื่นหนึ่งพันนาย หลายร่างได้กลับบ้านเกิด ปัจจุบันเหลือประมาณ 2,300 นาย โดยมีทหารอังกฤษและตุรกีมากเป็นพิเศษ รัฐสภาเกาหลีลงมติมอบที่ดินให้อย่างถาวรใน ค.ศ. 1955 ลองอ่านอายุบนป้ายหลุมศพท่ามกลางกุหลาบ ทางน้ำดอนต์สายแคบตั้งชื่อตามทหารออสเตรเลียที่เสียชีวิตเมื่ออายุสิบเจ็ดปี
  id:
    name: Taman Makam Peringatan PBB
    description: Inilah satu-satunya pemakaman Perserikatan Bangsa-Bangsa di dunia. Pada 1951, di tengah Perang Korea, Komando PBB memindahkan prajuritnya yang gugur dari kuburan sementara ke sini. Jumlahnya pernah sekitar sebelas ribu. Banyak yang dipulangkan, dan tersisa sekitar 2.300, terutama dari Inggris dan Turki. Pada 1955, parlemen Korea memutuskan menghibahkan tanah ini untuk selamanya. Bacalah usia pada nisan di antara mawar. Kanal Daunt yang sempit dinamai menurut prajurit Australia yang gugur pada usia tujuh belas tahun.
