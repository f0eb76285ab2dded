id: tour-129507
region: seoul
lat: 37.569647
lng: 127.005074
address: 서울특별시 종로구 창신동
importance: 3
category: nature
placeType: river
texts:
  ko:
    name: 청계천
    description: 계단을 몇 칸만 내려가면 자동차 소리가 물소리로 바뀝니다. 청계천은 옛 서울의 빗물을 받아 내던 물길이자 빨래터였습니다. 한국전쟁 뒤에는 판잣집이 늘어섰고, 이어 콘크리트에 덮여 고가도로 아래로 사라졌습니다. 그 도로를 걷어 내고 다시 물을 흘려보낸 것이 2005년입니다. 끌어온 물이지만 이제는 물고기와 왜가리가 삽니다. 징검다리를 건너며 걷다가, 왕비의 능에서 가져온 조각 돌로 쌓은 광통교와 정조의 행차를 그린 긴 타일 벽화를 찾아보십시오.
  en:
    name: Cheonggyecheon Stream
    description: Go down a few steps and traffic noise gives way to running water. Cheonggyecheon once drained old Seoul and served as its laundry. Shacks lined it after the Korean War, before it vanished under concrete and an elevated highway. The road was torn down, and in 2005 the stream flowed again. Its water is pumped in, but fish and herons have settled. Between the stepping stones, look for Gwangtonggyo, a bridge built with carvings from a queen's tomb, and the long tile mural of King Jeongjo's procession.
  ja:
    name: 清渓川
    description: 階段を少し下りるだけで、車の音が水の音に変わります。清渓川は昔のソウルの排水路であり、洗濯場でもありました。朝鮮戦争の後はバラックが立ち並び、やがてコンクリートと高架道路の下に消えました。その道路を撤去し、再び水が流れたのは2005年です。くみ上げた水ですが、今では魚やサギがすんでいます。飛び石を渡りながら、王妃の陵の彫刻石を使って築いた広通橋と、正祖の行列を描いた長いタイル壁画を探してみてください。
  zh-Hans:
    name: 清溪川
    description: 走下几级台阶，车声便换成了水声。清溪川曾是老首尔的排水河道，也是居民洗衣的地方。朝鲜战争后两岸搭满棚屋，随后河道消失在混凝土和高架路之下。道路拆除后，溪水于2005年重新流淌。水虽是抽引而来，鱼和苍鹭却已在此安家。踩着踏脚石漫步时，可以找找用王妃陵墓的雕花石料砌成的广通桥，以及描绘正祖出行队伍的长幅瓷砖壁画。
  es:
    name: Arroyo Cheonggyecheon
    description: Baje unos escalones y el ruido del tráfico dará paso al del agua. El Cheonggyecheon fue desagüe y lavadero del viejo Seúl. Tras la guerra de Corea se llenó de barracas y luego desapareció bajo el hormigón y una autopista elevada. Derribada la vía, volvió a correr en 2005. El agua llega bombeada, pero ya viven aquí peces y garzas. Entre las piedras de paso, busque Gwangtonggyo, un puente hecho con relieves de la tumba de una reina, y el largo mural de azulejos del cortejo del rey Jeongjo.
  pt:
    name: Riacho Cheonggyecheon
    description: Desça alguns degraus e o barulho do trânsito dá lugar ao da água. O Cheonggyecheon era o escoadouro e a lavanderia da antiga Seul. Após a Guerra da Coreia, encheu-se de barracos e depois sumiu sob o concreto e um viaduto. Demolida a via, voltou a correr em 2005. A água é bombeada, mas peixes e garças já se instalaram. Entre as pedras de travessia, procure a Gwangtonggyo, ponte feita com relevos do túmulo de uma rainha, e o longo mural de azulejos do cortejo do rei Jeongjo.
  vi:
    name: Suối Cheonggyecheon
    description: Chỉ xuống vài bậc thang, tiếng xe đã nhường chỗ cho tiếng nước. Cheonggyecheon từng là dòng thoát nước và bến giặt của Seoul xưa. Sau Chiến tranh Triều Tiên, nhà tạm mọc kín hai bờ, rồi con suối biến mất dưới bê tông và đường trên cao. Con đường được dỡ bỏ, và năm 2005 suối chảy trở lại. Nước tuy được bơm vào, cá và diệc vẫn tìm về sinh sống. Giữa những lối đá bắc ngang, hãy tìm cầu Gwangtonggyo xây bằng đá chạm từ lăng một vương hậu, và bức tranh gốm dài tả đoàn rước của vua Jeongjo.
  th:
    name: คลองชองกเยชอน
    description: เพียงลงบันไดไม่กี่ขั้น เสียงรถก็กลายเป็นเสียงน้ำไหล ชองกเยชอนเคยเป็นทางระบายน้ำและที่ซักผ้าของโซลในอดีต หลังสงครามเกาหลีมีเพิงพักเรียงราย ก่อนคลองจะหายไปใต้คอนกรีตและทางยกระดับ เมื่อรื้อถนนออก สายน้ำก็กลับมาไหลใน ค.ศ. 2005 แม้เป็นน้ำที่สูบเข้ามา แต่ก็มีปลาและนกกระสามาอาศัย ระหว่างเดินข้ามก้อนหิน ลองมองหาสะพานควังทงกโยที่สร้างด้วยหินสลักจากสุสานพระมเหสี และภาพกระเบื้องยาวแสดงขบวนเสด็จของพระเจ้าชองโจ
  id:
    name: Sungai Cheonggyecheon
    description: Turunlah beberapa anak tangga, dan deru kendaraan berganti gemercik air. Cheonggyecheon dahulu menjadi saluran air sekaligus tempat mencuci warga Seoul. Gubuk berjajar di tepinya seusai Perang Korea, sebelum sungai ini lenyap di bawah beton dan jalan layang. Jalan itu dibongkar, dan pada 2005 air mengalir lagi. Meski airnya dipompa, ikan dan cangak kini menetap. Di antara batu-batu pijakan, carilah Gwangtonggyo, jembatan dari batu berukir makam seorang ratu, serta mural keramik panjang arak-arakan Raja Jeongjo.
