id: tour-126511
region: seoul
lat: 37.578881
lng: 126.996449
address: 서울특별시 종로구 창경궁로 185
importance: 3
category: history
placeType: palace
designation: historic-site
era: joseon
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 창경궁
    description: '15세기에 성종이 세 분의 대비를 모시려고 지은 궁궐로, 지금도 살림집 같은 아늑함이 있습니다. 남쪽이 아닌 동쪽을 바라보는 명정전은 조선의 정전 가운데 가장 오래되었습니다. 슬픈 사연도 전합니다. 1762년 사도세자가 아버지의 명으로 뒤주에 갇혀 숨진 곳이 여기입니다. 일제강점기에는 동물원으로 쓰였고, 1980년대에야 궁궐의 모습을 되찾았습니다. 춘당지를 따라 걸으면 1909년에 세운 하얀 대온실이 나무 사이로 나타납니다.'
  en:
    name: Changgyeonggung Palace
    description: "King Seongjong built this palace in the fifteenth century for three widowed queens, and it still has the intimacy of a home. Myeongjeongjeon, which faces east rather than south, is the oldest surviving Joseon throne hall. There is sorrow here too: in 1762, Crown Prince Sado died locked in a rice chest on his father's orders. Used as a zoo under Japanese rule, the grounds became a palace again only in the 1980s. Follow Chundangji pond to find the white greenhouse of 1909."
  ja:
    name: 昌慶宮
    description: '15世紀に成宗が三人の大妃のために建てた宮殿で、今も住まいのような親しみがあります。南ではなく東を向く明政殿は、現存する朝鮮王朝最古の正殿です。悲しい歴史も残ります。1762年、思悼世子は父の命で米びつに閉じ込められ、ここで亡くなりました。日本統治期には動物園として使われ、宮殿の姿を取り戻したのは1980年代のことです。春塘池に沿って歩くと、1909年に建てられた白い大温室が見えてきます。'
  zh-Hans:
    name: 昌庆宫
    description: '15世纪，成宗为奉养三位大妃修建了这座宫殿，至今仍有几分居家的亲切感。明政殿不朝南而朝东，是朝鲜王朝现存最古老的正殿。这里也有令人伤感的往事：1762年，思悼世子被父王下令关进米柜，死于宫中。日本殖民时期，宫苑被用作动物园，直到20世纪80年代才恢复宫殿的面貌。沿着春塘池走去，就能看到建于1909年的白色大温室。'
  es:
    name: Palacio Changgyeonggung
    description: 'El rey Seongjong levantó este palacio en el siglo quince para tres reinas viudas, y aún conserva la intimidad de un hogar. Myeongjeongjeon, orientado al este y no al sur, es el salón del trono más antiguo que queda de Joseon. También hubo tragedias: en 1762, el príncipe heredero Sado murió encerrado en un arcón de arroz por orden de su padre. Usado como zoológico bajo el dominio japonés, solo volvió a ser palacio en los años ochenta. Bordee el estanque Chundangji hasta el invernadero blanco de 1909.'
  pt:
    name: Palácio Changgyeonggung
    description: 'O rei Seongjong ergueu este palácio no século quinze para três rainhas viúvas, e ele ainda guarda a intimidade de um lar. O Myeongjeongjeon, voltado para o leste e não para o sul, é o mais antigo salão do trono que resta de Joseon. Houve também tragédias: em 1762, o príncipe herdeiro Sado morreu trancado numa arca de arroz por ordem do pai. Usado como zoológico sob o domínio japonês, só voltou a ser palácio nos anos 1980. Contorne o lago Chundangji até a estufa branca de 1909.'
  vi:
    name: Cung điện Changgyeonggung
    description: 'Vua Seongjong xây cung này vào thế kỷ 15 cho ba vị đại phi, và đến nay nơi đây vẫn ấm cúng như một mái nhà. Điện Myeongjeongjeon quay về hướng đông thay vì hướng nam, là chính điện cổ nhất còn lại của triều Joseon. Cung cũng có chuyện buồn: năm 1762, thế tử Sado chết vì bị nhốt trong thùng gạo theo lệnh vua cha. Bị dùng làm vườn thú thời Nhật trị, mãi đến thập niên 1980 cung mới lấy lại dáng xưa. Hãy men theo hồ Chundangji để tới nhà kính màu trắng dựng năm 1909.'
  th:
    name: พระราชวังชางกยองกุง
    description: พระเจ้าซองจงทรงสร้างวังนี้ในศตวรรษที่ 15 ถวายพระพันปีสามพระองค์ บรรยากาศจึงยังอบอุ่นเหมือนบ้าน ท้องพระโรงมยองจองจอนหันไปทางตะวันออกแทนทิศใต้ และเป็นท้องพระโรงเก่าแก่ที่สุดของโชซอนที่ยังเหลืออยู่ ที่นี่มีเรื่องเศร้าด้วย ใน ค.ศ. 1762 องค์รัชทายาทซาโดสิ้นพระชนม์เพราะถูกขังในหีบข้าวตามรับสั่งของพระบิดา สมัยญี่ปุ่นปกครองวังถูกใช้เป็นสวนสัตว์ และเพิ่งคืนสภาพเดิมในทศวรรษ 1980 เดินเลียบสระชุนดังจีไปจะพบเรือนกระจกสีขาวที่สร้างใน ค.ศ. 1909
  id:
    name: Istana Changgyeonggung
    description: 'Raja Seongjong membangun istana ini pada abad ke-15 untuk tiga ibu suri, dan suasananya masih akrab seperti rumah. Myeongjeongjeon, yang menghadap timur dan bukan selatan, adalah balai takhta Joseon tertua yang tersisa. Ada pula kisah duka: pada 1762, Putra Mahkota Sado wafat terkurung dalam peti beras atas perintah ayahnya. Dipakai sebagai kebun binatang pada masa Jepang, kompleks ini baru kembali menjadi istana pada 1980-an. Susuri kolam Chundangji untuk menemukan rumah kaca putih dari tahun 1909.'
