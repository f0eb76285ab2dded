id: tour-2607311
region: jeonnam
lat: 34.787548
lng: 126.382082
address: 전남 목포시 영산로29번길 6
importance: 3
category: history
placeType: museum
designation: historic-site
era: korean-empire
closedWeekdays: [monday]
texts:
  ko:
    name: 목포근대역사관 1관
    description: 유달산 기슭에서 항구를 내려다보는 이 붉은 벽돌 건물은 1897년 목포가 개항한 직후 일본 영사관으로 지어졌습니다. 목포에서 가장 오래된 근대 건축물로, 광복 뒤에는 시청과 도서관으로 쓰였습니다. 지금은 쌀과 면화가 실려 나가던 항구의 성장과 식민 지배에 맞선 시민들의 저항을 전시합니다. 방마다 남은 벽난로를 살펴보고, 건물 뒤편에 전쟁 말기 한국인을 동원해 판 방공호에도 들어가 보시기 바랍니다. 2관은 언덕 아래로 조금 걸으면 나옵니다.
  en:
    name: Mokpo Modern History Museum Hall 1
    description: Commanding the harbour from the foot of Mount Yudalsan, this red-brick building went up as the Japanese consulate soon after Mokpo opened to foreign trade in 1897. The city's oldest modern building, it served as city hall and a library after liberation. Exhibits trace the growth of a port that shipped out rice and cotton, and its people's resistance to colonial rule. Notice the surviving fireplaces, then enter the wartime air-raid tunnels behind, dug by conscripted Koreans. Hall 2 is a short walk downhill.
  ja:
    name: 木浦近代歴史館1館
    description: 儒達山のふもとから港を見下ろすこの赤れんがの建物は、1897年の木浦開港から間もなく、日本領事館として建てられました。市内で最も古い近代建築で、解放後は市庁舎や図書館に使われました。現在は、米や綿花を積み出した港の発展と、植民地支配に対する市民の抵抗を紹介しています。部屋に残る暖炉を見たら、戦争末期に朝鮮の人々を動員して掘られた裏手の防空壕にも入ってみてください。2館は坂を下って少し歩いた所にあります。
  zh-Hans:
    name: 木浦近代历史馆1馆
    description: 这座红砖建筑在儒达山脚俯瞰港口，是1897年木浦开埠后不久作为日本领事馆兴建的。它是木浦最古老的近代建筑，光复后曾用作市政厅和图书馆。如今馆内讲述这座输出大米和棉花的港口如何发展，以及市民如何反抗殖民统治。请留意房间里保留下来的壁炉，再到楼后看看战争末期强征韩国人挖成的防空洞。下坡步行不远便是2馆。
  es:
    name: Museo de Historia Moderna de Mokpo, Edificio 1
    description: Este edificio de ladrillo rojo, que domina el puerto desde el pie del monte Yudalsan, se alzó como consulado japonés poco después de abrirse Mokpo al comercio exterior en 1897. Es la construcción moderna más antigua de la ciudad y, tras la liberación, fue ayuntamiento y biblioteca. Las salas narran el auge de un puerto que embarcaba arroz y algodón y la resistencia al dominio colonial. Fíjese en las chimeneas y entre en el refugio antiaéreo trasero, excavado por coreanos reclutados a la fuerza. El segundo edificio queda cerca, cuesta abajo.
  pt:
    name: Museu de História Moderna de Mokpo, Prédio 1
    description: Este prédio de tijolos vermelhos, que domina o porto do sopé do monte Yudalsan, foi erguido como consulado japonês pouco depois de Mokpo se abrir ao comércio exterior, em 1897. É a construção moderna mais antiga da cidade e, após a libertação, foi prefeitura e biblioteca. As salas narram o crescimento de um porto que embarcava arroz e algodão e a resistência ao domínio colonial. Repare nas lareiras e entre no abrigo antiaéreo dos fundos, cavado por coreanos recrutados à força. O segundo prédio fica perto, ladeira abaixo.
  vi:
    name: Bảo tàng Lịch sử Cận đại Mokpo, tòa 1
    description: Từ chân núi Yudalsan nhìn xuống cảng, tòa nhà gạch đỏ này được xây làm lãnh sự quán Nhật Bản ít lâu sau khi Mokpo mở cửa thông thương năm 1897. Là công trình cận đại lâu đời nhất thành phố, sau giải phóng nơi đây từng là tòa thị chính và thư viện. Trưng bày kể về sự phát triển của cảng xuất gạo, bông và cuộc phản kháng ách thuộc địa. Hãy để ý các lò sưởi còn lại, rồi vào hầm phòng không phía sau do người Hàn bị cưỡng bức đào. Tòa 2 cách một đoạn ngắn dưới dốc.
  th:
    name: พิพิธภัณฑ์ประวัติศาสตร์สมัยใหม่มกโพ อาคาร 1
    description: อาคารอิฐแดงเชิงเขายูดัลซานที่มองลงไปเห็นท่าเรือนี้สร้างเป็นสถานกงสุลญี่ปุ่น ไม่นานหลังมกโพเปิดการค้ากับต่างชาติใน ค.ศ. 1897 นับเป็นอาคารสมัยใหม่ที่เก่าที่สุดของเมือง และหลังได้รับเอกราชเคยเป็นศาลาว่าการและห้องสมุด นิทรรศการเล่าการเติบโตของเมืองท่าที่ส่งออกข้าวและฝ้าย กับการต่อต้านการปกครองอาณานิคม ลองสังเกตเตาผิงที่ยังเหลืออยู่ แล้วเข้าชมอุโมงค์หลบภัยด้านหลังที่ชาวเกาหลีถูกเกณฑ์มาขุด ส่วนอาคาร 2 เดินลงเนินไปไม่ไกล
  id:
    name: Museum Sejarah Modern Mokpo Gedung 1
    description: Gedung bata merah yang menghadap pelabuhan dari kaki Gunung Yudalsan ini dibangun sebagai konsulat Jepang tak lama setelah Mokpo dibuka bagi perdagangan asing pada 1897. Bangunan modern tertua di kota ini pernah menjadi balai kota dan perpustakaan setelah kemerdekaan. Pamerannya menelusuri pertumbuhan pelabuhan pengirim beras dan kapas serta perlawanan warga terhadap penjajahan. Perhatikan perapian yang tersisa, lalu masuki terowongan perlindungan di belakang, yang digali pekerja paksa Korea. Gedung 2 terletak tak jauh di bawah bukit.
