id: tour-1095732
region: seoul
lat: 37.569204
lng: 126.977633
address: 서울특별시 중구 태평로1가
importance: 3
startDate: '2026-12-11'
endDate: '2027-01-31'
texts:
  ko:
    name: 서울빛초롱축제
    description: 해가 지면 청계천 물 위에 커다란 한지 등이 하나둘 켜집니다. 2009년에 시작한 이 축제는 해마다 새로운 주제를 정해 전통 등과 미디어아트를 나란히 선보입니다. 청계광장에서 출발해 물길을 따라 걸으며, 빌딩 숲 아래 수면에 번지는 빛도 눈여겨보시기 바랍니다. 수백만 명이 찾는 만큼 시간을 넉넉히 잡는 것이 좋습니다.
  en:
    name: Seoul Lantern Festival
    description: After sunset, large lanterns of Korean mulberry paper glow above Cheonggyecheon Stream. Held since 2009, the festival takes a new theme each year and sets traditional craft beside media art. Start at Cheonggye Plaza and follow the current, watching the colors spread across the water beneath the office towers. Millions come, so allow time for a slow walk.
  ja:
    name: ソウルランタンフェスティバル
    description: 日が沈むと、清渓川の水の上に大きな韓紙の灯籠がともります。2009年に始まったこの祭りは毎年新しいテーマを掲げ、伝統の灯籠とメディアアートを並べて見せます。清渓広場から流れに沿って歩き、ビルの谷間の水面ににじむ光にも目を向けてください。数百万人が訪れるため、時間に余裕を持つと安心です。
  zh-Hans:
    name: 首尔灯节
    description: 日落之后，清溪川的水面上亮起一盏盏巨大的韩纸彩灯。灯节始于2009年，每年更换主题，让传统灯艺与媒体艺术同场亮相。请从清溪广场出发顺流而行，看看高楼之下在水中晕开的光影。游客多达数百万，最好留足时间慢慢走。
  es:
    name: Festival de los Faroles de Seúl
    description: Al anochecer, grandes faroles de papel de morera coreano brillan sobre el arroyo Cheonggyecheon. El festival, celebrado desde 2009, cambia de tema cada año y une la artesanía tradicional con el arte digital. Empiece en la plaza Cheonggye y siga la corriente, atento a los colores reflejados al pie de los rascacielos. Acuden millones de personas, así que vaya sin prisa.
  pt:
    name: Festival das Lanternas de Seul
    description: Ao anoitecer, grandes lanternas de papel de amoreira coreano brilham sobre o riacho Cheonggyecheon. Realizado desde 2009, o festival muda de tema a cada ano e une o artesanato tradicional à arte digital. Comece na praça Cheonggye e siga a correnteza, reparando nas cores refletidas ao pé dos arranha-céus. Milhões de pessoas comparecem, por isso vá sem pressa.
  vi:
    name: Lễ hội đèn lồng Seoul
    description: Khi trời tối, những chiếc đèn lớn bằng giấy hanji bừng sáng trên suối Cheonggyecheon. Ra đời năm 2009, lễ hội mỗi năm chọn một chủ đề mới, đặt nghề làm đèn truyền thống bên nghệ thuật đa phương tiện. Hãy xuất phát từ quảng trường Cheonggye, xuôi dòng ngắm sắc màu loang trên mặt nước dưới chân các cao ốc. Lễ hội đón hàng triệu người, nên bạn hãy dành dư thời gian.
  th:
    name: เทศกาลโคมไฟโซล
    description: หลังอาทิตย์ตก โคมกระดาษสาเกาหลีขนาดใหญ่จะสว่างขึ้นเหนือคลองช็องกเยชอน เทศกาลนี้จัดมาตั้งแต่ ค.ศ. 2009 โดยเปลี่ยนหัวข้อทุกปี และนำงานโคมดั้งเดิมมาแสดงคู่กับมีเดียอาร์ต เริ่มเดินจากจัตุรัสช็องกเยไปตามสายน้ำ แล้วชมแสงสีที่สะท้อนอยู่ใต้หมู่ตึกสูง งานนี้มีผู้ชมนับล้านคน จึงควรเผื่อเวลาไว้
  id:
    name: Festival Lampion Seoul
    description: Selepas senja, lampion besar dari kertas murbei Korea berpendar di atas Sungai Cheonggyecheon. Digelar sejak 2009, festival ini berganti tema setiap tahun dan menyandingkan kerajinan tradisional dengan seni media. Mulailah dari Plaza Cheonggye dan ikuti arus sambil menikmati pantulan warna di bawah gedung perkantoran. Pengunjungnya jutaan, jadi sediakan waktu untuk berjalan pelan.
