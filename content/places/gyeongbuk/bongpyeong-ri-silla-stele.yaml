id: tour-128714
region: gyeongbuk
lat: 37.043752
lng: 129.409373
address: 경상북도 울진군 죽변면 봉화길 15
importance: 2
category: history
placeType: monument
designation: national-treasure
era: silla
closedWeekdays: [monday]
texts:
  ko:
    name: 울진 봉평리 신라비
    description: '1988년 논에서 파낸 이 돌은 몇 달 동안 버려져 있다가 마을 주민의 눈에 띄었습니다. 높이 2미터 남짓한 돌의 한 면에는 524년에 새긴 약 400자가 빼곡합니다. 새로 신라 땅이 된 이 고장에서 소요가 일어나자 법흥왕과 귀족들이 회의를 열어 얼룩소를 잡아 제사하고 책임자에게 장형을 내렸다는 내용입니다. 신라의 율령이 변방에까지 미쳤음을 보여 주는 기록이니, 가까이에서 고르지 않은 글자 획을 살펴보십시오.'
  en:
    name: Silla Stele in Bongpyeong-ri
    description: Dug out of a rice field in 1988, this stone lay ignored for months until a villager took a closer look. It stands just over two metres tall, and one face carries about four hundred characters cut in 524. They tell how, after unrest in this newly won district, King Beopheung and his nobles met, sacrificed a spotted ox and had those responsible flogged. Come close to see the uneven strokes, which prove that Silla's written laws reached even its frontier.
  ja:
    name: 蔚珍鳳坪里新羅碑
    description: '1988年に水田から掘り出されたこの石は、数か月放置されたのち、村人の目に留まりました。高さ2メートル余りの石の一面には、524年に刻まれた約400の文字が並んでいます。新たに新羅の領土となったこの地で騒ぎが起こり、法興王と貴族たちが会議を開いて、まだらの牛をいけにえに捧げ、責任者に杖刑を科したという内容です。新羅の律令が辺境にまで及んでいたことを示す記録です。近づいて、ふぞろいな字の線をご覧ください。'
  zh-Hans:
    name: 蔚珍凤坪里新罗碑
    description: 这块石头1988年从稻田里挖出，被弃置数月后才引起一位村民的注意。碑高两米有余，一面密布着524年刻下的约四百个字。碑文说，这片新并入新罗的土地发生骚乱后，法兴王与贵族们开会商议，宰杀斑牛祭祀，并对责任人处以杖刑。它证明新罗的律令已施行到边疆。请走近些，看看那些参差不齐的笔画。
  es:
    name: Estela de Silla de Bongpyeong-ri
    description: Desenterrada de un arrozal en 1988, esta piedra pasó meses abandonada hasta que un vecino se fijó en ella. Mide algo más de dos metros y en una cara lleva unos cuatrocientos caracteres grabados en 524. Cuentan que, tras unos disturbios en esta comarca recién anexionada, el rey Beopheung y sus nobles se reunieron, sacrificaron un buey manchado y mandaron azotar a los responsables. Acérquese a ver sus trazos irregulares, prueba de que las leyes escritas de Silla llegaban hasta la frontera.
  pt:
    name: Estela de Silla de Bongpyeong-ri
    description: Desenterrada de um arrozal em 1988, esta pedra ficou meses abandonada até chamar a atenção de um morador. Tem pouco mais de dois metros e traz numa das faces cerca de quatrocentos caracteres gravados em 524. Eles contam que, após distúrbios nesta região recém-anexada, o rei Beopheung e seus nobres se reuniram, sacrificaram um boi malhado e mandaram açoitar os responsáveis. Chegue perto para ver os traços irregulares, prova de que as leis escritas de Silla alcançavam até a fronteira.
  vi:
    name: Bia Silla ở Bongpyeong-ri
    description: Được đào lên từ ruộng lúa năm 1988, tảng đá này bị bỏ mặc nhiều tháng cho đến khi một người dân để ý tới. Bia cao hơn hai mét, một mặt có khoảng bốn trăm chữ khắc năm 524. Văn bia kể rằng sau vụ náo loạn ở vùng đất mới sáp nhập này, vua Beopheung cùng các quý tộc họp bàn, giết bò đốm làm lễ tế và phạt trượng những người chịu trách nhiệm. Hãy lại gần xem những nét chữ không đều, bằng chứng cho thấy luật lệnh Silla đã vươn tới tận biên cương.
  th:
    name: ศิลาจารึกชิลลาแห่งพงพยองรี
    description: หินก้อนนี้ถูกขุดขึ้นจากนาใน ค.ศ. 1988 และถูกทิ้งไว้หลายเดือนจนชาวบ้านคนหนึ่งสังเกตเห็น ศิลาสูงกว่าสองเมตรเล็กน้อย ด้านหนึ่งมีอักษรราวสี่ร้อยตัวที่สลักไว้เมื่อ ค.ศ. 524 จารึกเล่าว่าหลังเกิดความวุ่นวายในดินแดนที่เพิ่งผนวกนี้ พระเจ้าพอบฮึงกับขุนนางได้ประชุมกัน ฆ่าวัวด่างบูชายัญ และสั่งโบยผู้รับผิดชอบ ลองเข้าไปดูลายเส้นอักษรที่ไม่สม่ำเสมอ ซึ่งเป็นหลักฐานว่ากฎหมายของชิลลาไปถึงแม้กระทั่งชายแดน
  id:
    name: Prasasti Silla di Bongpyeong-ri
    description: Batu ini tergali dari sawah pada 1988 dan terbengkalai berbulan-bulan sampai seorang warga memperhatikannya. Tingginya dua meter lebih sedikit, dan satu sisinya memuat sekitar empat ratus aksara yang dipahat pada 524. Isinya menuturkan bahwa setelah kerusuhan di daerah yang baru dikuasai ini, Raja Beopheung dan para bangsawan bersidang, mengurbankan sapi belang, lalu menghukum dera pihak yang bertanggung jawab. Mendekatlah untuk melihat goresannya yang tidak rata, bukti bahwa hukum tertulis Silla menjangkau hingga perbatasan.
