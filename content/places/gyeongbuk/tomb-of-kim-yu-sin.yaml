id: tour-126203
region: gyeongbuk
lat: 35.845331
lng: 129.192389
address: 경상북도 경주시 충효2길 44-7
importance: 2
category: history
placeType: tomb
designation: historic-site
era: silla
texts:
  ko:
    name: 김유신묘
    description: 경주 서쪽 소나무 능선에 신라에서 가장 이름난 장군의 무덤이 전합니다. 가야 왕실의 후손인 김유신은 660년 백제를 무너뜨린 군대를 이끌었고, 삼국 통일의 길을 열었습니다. 673년 그가 세상을 떠나자 문무왕은 비단과 곡식, 군악대 백 명을 보내 장례를 도왔으며, 뒷날에는 대왕의 칭호까지 더해졌습니다. 봉분을 천천히 한 바퀴 돌아보시기 바랍니다. 둘레돌에는 사람의 몸에 동물의 머리를 한 십이지신이 저마다 무기를 들고 서 있습니다.
  en:
    name: Tomb of General Kim Yu-sin
    description: "Tradition places Silla's most famous general on this pine-covered ridge west of Gyeongju. Descended from the royal house of Gaya, Kim Yu-sin led the army that defeated Baekje in 660 and opened the way to unification. When he died in 673, King Munmu sent silk, grain and a hundred military musicians for the funeral, and a later ruler gave him a king's title. Walk slowly around the mound: twelve zodiac figures, with human bodies and animal heads, stand guard with weapons in hand."
  ja:
    name: 金庾信墓
    description: 慶州の西、松に覆われた尾根に、新羅で最も名高い将軍の墓が伝わります。伽耶王家の血を引く金庾信は、660年に百済を破った軍を率い、三国統一への道を開きました。673年に亡くなると、文武王は絹と穀物、百人の軍楽隊を葬儀に送り、後の世には大王の称号まで贈られました。墳丘をゆっくり一周してみてください。人の体に動物の頭を持つ十二支神が、それぞれ武器を手に墓を守っています。
  zh-Hans:
    name: 金庾信墓
    description: 相传新罗最负盛名的将军就长眠在庆州西边这道松林山脊上。金庾信是伽倻王室的后裔，660年率军击败百济，为统一三国开辟了道路。673年他去世时，文武王送来丝绸、粮食和一百名军乐手为他治丧，后来的君主还追封他为大王。请绕着坟丘慢慢走一圈：人身兽首的十二生肖像各持兵器，守护在四周。
  es:
    name: Tumba del general Kim Yu-sin
    description: 'La tradición sitúa al general más célebre de Silla en esta loma de pinos al oeste de Gyeongju. Descendiente de la casa real de Gaya, Kim Yu-sin dirigió el ejército que venció a Baekje en 660 y abrió el camino a la unificación. A su muerte, en 673, el rey Munmu envió seda, grano y cien músicos militares para el funeral, y un soberano posterior le dio título de rey. Rodee despacio el túmulo: doce figuras del zodiaco, con cuerpo humano y cabeza de animal, montan guardia armadas.'
  pt:
    name: Túmulo do general Kim Yu-sin
    description: 'A tradição situa o general mais célebre de Silla nesta encosta de pinheiros a oeste de Gyeongju. Descendente da casa real de Gaya, Kim Yu-sin comandou o exército que venceu Baekje em 660 e abriu caminho para a unificação. Quando morreu, em 673, o rei Munmu enviou seda, grãos e cem músicos militares para o funeral, e um soberano posterior lhe deu título de rei. Contorne o monte devagar: doze figuras do zodíaco, com corpo humano e cabeça de animal, montam guarda armadas.'
  vi:
    name: Mộ tướng quân Kim Yu-sin
    description: 'Tương truyền vị tướng lừng danh nhất của Silla yên nghỉ trên triền thông phía tây Gyeongju này. Là hậu duệ vương thất Gaya, Kim Yu-sin chỉ huy đạo quân đánh bại Baekje năm 660 và mở đường thống nhất Tam Quốc. Khi ông mất năm 673, vua Munmu ban lụa, thóc và một trăm nhạc binh cho tang lễ, rồi đời sau truy phong ông làm đại vương. Hãy đi chậm quanh gò mộ: mười hai con giáp mình người đầu thú đang cầm vũ khí đứng canh.'
  th:
    name: สุสานแม่ทัพคิมยูชิน
    description: เชื่อกันว่าแม่ทัพผู้เลื่องชื่อที่สุดของชิลลาหลับใหลอยู่บนสันเขาป่าสนทางตะวันตกของคยองจูแห่งนี้ คิมยูชินสืบเชื้อสายจากราชวงศ์คายา เขานำทัพพิชิตแพ็กเจใน ค.ศ. 660 และเปิดทางสู่การรวมสามอาณาจักร เมื่อเขาเสียชีวิตใน ค.ศ. 673 พระเจ้ามุนมูพระราชทานผ้าไหม ข้าว และนักดนตรีทหารหนึ่งร้อยนายสำหรับงานศพ ต่อมาเขายังได้รับการสถาปนาเป็นกษัตริย์ ลองเดินช้า ๆ รอบเนินสุสาน จะเห็นเทพสิบสองนักษัตรร่างคนหัวสัตว์ยืนถืออาวุธเฝ้าอยู่
  id:
    name: Makam Jenderal Kim Yu-sin
    description: 'Menurut tradisi, jenderal Silla yang paling masyhur bersemayam di punggung bukit berpinus di barat Gyeongju ini. Sebagai keturunan keluarga kerajaan Gaya, Kim Yu-sin memimpin pasukan yang mengalahkan Baekje pada 660 dan membuka jalan menuju penyatuan. Ketika ia wafat pada 673, Raja Munmu mengirim sutra, padi, dan seratus pemusik militer untuk pemakamannya, lalu penguasa kemudian memberinya gelar raja. Kelilingilah gundukannya perlahan: dua belas sosok shio bertubuh manusia dan berkepala hewan berjaga dengan senjata di tangan.'
