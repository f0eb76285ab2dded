id: tour-126207
region: gyeongbuk
lat: 35.83433
lng: 129.218535
address: 경상북도 경주시 첨성로 140-25
importance: 3
category: history
placeType: monument
designation: national-treasure
era: silla
worldHeritageId: 976
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 첨성대
    description: 별을 바라보는 대라는 뜻의 첨성대는 7세기 선덕여왕 때 세운 것으로 전하며, 동아시아에 남은 가장 오래된 천문대로 꼽힙니다. 화강암 27단이 병 모양의 곡선을 그리며 약 9미터까지 올라갑니다. 문은 없습니다. 관측자는 사다리로 가운데 창에 들어간 뒤, 안에서 다시 꼭대기로 올랐을 것으로 봅니다. 하늘을 읽는 일은 씨 뿌릴 때를 정하고 나라의 앞날을 점치는 일이었습니다. 몸통 위쪽에 삐져나온 돌 끝을 찾아보십시오. 안쪽 사다리를 받쳤을 법한 긴 돌입니다.
  en:
    name: Cheomseongdae Observatory
    description: "Cheomseongdae, the stargazing platform, is attributed to the reign of Queen Seondeok in the seventh century and is considered East Asia's oldest surviving observatory. Twenty-seven courses of granite curve upward like a bottle, about nine metres high. There is no door. Observers probably climbed a ladder to the window, then another inside to the top, reading the sky to time the sowing and foretell the kingdom's fortunes. Look for stone ends poking through the upper wall: these beams may have supported the inner ladder."
  ja:
    name: 瞻星台
    description: '「星を仰ぐ台」を意味する瞻星台は、7世紀の善徳女王の時代に建てられたと伝わり、東アジアに現存する最古の天文台とされます。27段の花崗岩が瓶のような曲線を描き、高さは約9メートルです。入口はありません。観測者ははしごで中ほどの窓に入り、内側からさらに頂上へ登ったと考えられています。空を読むことは、種まきの時期を決め、国の行方を占うことでした。上部から突き出た石の端を探してみてください。中のはしごを支えたらしい長い石です。'
  zh-Hans:
    name: 瞻星台
    description: 瞻星台相传建于7世纪善德女王在位期间，被视为东亚现存最古老的天文台。27层花岗岩垒出瓶身般的曲线，高约九米。它没有门，观测者大概是先架梯钻进中部的窗口，再从内部爬到顶端。在当时，观天既是为了确定播种的时节，也是为了占卜国运。请找一找台身上部露出的石头端部，这些长条石可能曾用来支撑里面的梯子。
  es:
    name: Observatorio Cheomseongdae
    description: 'Cheomseongdae, la plataforma para mirar las estrellas, se atribuye al reinado de Seondeok, soberana del siglo séptimo, y se considera el observatorio más antiguo conservado en Asia oriental. Veintisiete hiladas de granito se curvan como una botella de unos nueve metros. No hay puerta. Los observadores probablemente subían por una escalera hasta la ventana y por otra hasta la cima, para fijar la siembra y predecir la suerte del reino. Busque las piedras que asoman en lo alto: quizá sostenían la escalera interior.'
  pt:
    name: Observatório Cheomseongdae
    description: 'O Cheomseongdae, a plataforma de ver estrelas, é atribuído ao reinado da rainha Seondeok, no século sétimo, e tido como o mais antigo observatório preservado do Leste Asiático. Vinte e sete fiadas de granito se curvam como uma garrafa de cerca de nove metros. Não há porta. Os observadores provavelmente subiam por uma escada até a janela e por outra até o topo, para marcar a semeadura e prever a sorte do reino. Procure as pedras salientes no alto: talvez sustentassem a escada interna.'
  vi:
    name: Đài thiên văn Cheomseongdae
    description: Cheomseongdae, tức đài ngắm sao, được cho là xây dưới thời nữ vương Seondeok vào thế kỷ 7 và được xem là đài thiên văn cổ nhất còn lại ở Đông Á. Hai mươi bảy lớp đá hoa cương uốn cong như chiếc bình, cao khoảng chín mét. Đài không có cửa ra vào. Người quan sát có lẽ bắc thang vào ô cửa sổ rồi leo tiếp lên đỉnh, xem trời để định mùa gieo hạt và đoán vận nước. Hãy tìm những đầu đá nhô ra phía trên, có thể chúng từng đỡ chiếc thang bên trong.
  th:
    name: หอดูดาวชอมซองแด
    description: ชอมซองแดแปลว่าแท่นดูดาว เชื่อกันว่าสร้างในรัชสมัยราชินีซอนด็อกเมื่อศตวรรษที่ 7 และถือเป็นหอดูดาวเก่าแก่ที่สุดที่ยังเหลืออยู่ในเอเชียตะวันออก หินแกรนิต 27 ชั้นโค้งขึ้นเป็นทรงขวด สูงราวเก้าเมตร หอนี้ไม่มีประตู ผู้สังเกตการณ์น่าจะพาดบันไดเข้าทางหน้าต่าง แล้วปีนต่อจากด้านในถึงยอด เพื่ออ่านฟ้ากำหนดฤดูหว่านและทำนายชะตาบ้านเมือง ลองมองหาปลายหินที่ยื่นออกมาตอนบน ซึ่งอาจเป็นคานรองรับบันไดด้านใน
  id:
    name: Observatorium Cheomseongdae
    description: 'Cheomseongdae, atau panggung pengamat bintang, diyakini berasal dari masa Ratu Seondeok pada abad ketujuh dan dianggap observatorium tertua yang tersisa di Asia Timur. Dua puluh tujuh lapis granit melengkung seperti botol setinggi sekitar sembilan meter. Tidak ada pintu. Pengamat mungkin naik tangga ke jendela, lalu memanjat dari dalam ke puncak, membaca langit untuk menentukan masa tanam dan meramal nasib kerajaan. Carilah ujung batu yang menyembul di bagian atas: balok itu mungkin menopang tangga dalam.'
