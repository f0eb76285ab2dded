id: tour-3074323
region: daejeon
lat: 36.36325
lng: 127.299182
address: 대전광역시 유성구 현충원로 251
importance: 2
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 국립대전현충원
    description: 서울의 국립묘지가 가득 차 가자 계룡산 자락에 새로 터를 잡아 1985년에 완공한 곳입니다. 독립운동가와 참전 군인, 순직한 경찰관과 소방관이 줄 맞춘 묘비 아래 잠들어 있습니다. 최규하 대통령과 마라톤 선수 손기정, 2010년 천안함에서 숨진 장병들의 묘도 여기에 있습니다. 현충탑에서 잠시 묵념한 뒤, 무지개의 일곱 빛깔로 이름 붙인 둘레길을 따라 소나무와 대나무 숲을 걸을 수 있습니다. 유가족이 날마다 찾는 곳이니 목소리를 낮춰 주시기 바랍니다.
  en:
    name: Daejeon National Cemetery
    description: As the national cemetery in Seoul filled, a second was laid out below Gyeryongsan and completed in 1985. Independence activists, soldiers, police officers and firefighters lie under its even rows of headstones. Among them are President Choi Kyu-hah, the Olympic marathon champion Sohn Kee-chung, and the sailors lost with the warship Cheonan in 2010. Pause at the memorial tower, then follow the perimeter trail, whose seven rainbow-named sections pass through pine and bamboo. Bereaved families visit every day, so please keep your voice low.
  ja:
    name: 国立大田顕忠院
    description: ソウルの国立墓地が手狭になったため、鶏龍山のふもとに新たに造られ、1985年に完成しました。独立運動家や軍人、殉職した警察官や消防士が、整然と並ぶ墓碑の下に眠っています。崔圭夏大統領、マラソンの金メダリスト孫基禎、2010年に哨戒艦天安で亡くなった将兵の墓もここにあります。顕忠塔で黙とうしたあとは、虹の七色の名がついた周回路で松林や竹林を歩けます。遺族が毎日訪れる場所ですので、静かにお過ごしください。
  zh-Hans:
    name: 国立大田显忠院
    description: 首尔的国立公墓渐渐满额后，韩国在鸡龙山麓另辟墓园，于1985年建成。独立运动人士、军人以及殉职的警察和消防员，长眠在一排排整齐的墓碑下。崔圭夏总统、奥运马拉松冠军孙基祯和2010年天安舰遇难官兵也安葬于此。在显忠塔前默哀之后，可以沿着以彩虹七色命名的环园步道，穿过松林和竹林。每天都有遗属前来祭扫，请放低声音。
  es:
    name: Cementerio Nacional de Daejeon
    description: Al irse llenando el cementerio nacional de Seúl, se trazó otro al pie del monte Gyeryongsan, terminado en 1985. Bajo sus hileras de lápidas yacen independentistas, soldados, policías y bomberos. También descansan aquí el presidente Choi Kyu-hah, el campeón olímpico de maratón Sohn Kee-chung y los marinos fallecidos en la corbeta Cheonan en 2010. Deténgase ante la torre conmemorativa y siga el sendero perimetral, cuyos siete tramos, con los colores del arcoíris, cruzan pinares y bambudales. Las familias acuden a diario, así que hable en voz baja.
  pt:
    name: Cemitério Nacional de Daejeon
    description: Com o cemitério nacional de Seul ficando cheio, outro foi traçado ao pé do monte Gyeryongsan e concluído em 1985. Sob as fileiras de lápides jazem ativistas da independência, soldados, policiais e bombeiros. Também repousam aqui o presidente Choi Kyu-hah, o campeão olímpico da maratona Sohn Kee-chung e os marinheiros mortos na corveta Cheonan, em 2010. Pare diante da torre memorial e siga a trilha ao redor, cujos sete trechos, com as cores do arco-íris, cruzam pinhais e bambuzais. Famílias enlutadas vêm todos os dias, então fale baixo.
  vi:
    name: Nghĩa trang Quốc gia Daejeon
    description: Khi nghĩa trang quốc gia ở Seoul dần kín chỗ, nghĩa trang thứ hai được xây dưới chân núi Gyeryongsan và hoàn thành năm 1985. Các nhà hoạt động độc lập, quân nhân, cảnh sát và lính cứu hỏa yên nghỉ dưới những hàng bia đều tăm tắp. Nơi đây còn có mộ Tổng thống Choi Kyu-hah, nhà vô địch marathon Olympic Sohn Kee-chung và các thủy thủ tàu Cheonan thiệt mạng năm 2010. Hãy mặc niệm trước đài tưởng niệm, rồi theo đường vòng gồm bảy chặng mang màu cầu vồng qua rừng thông, rừng tre. Thân nhân đến viếng mỗi ngày, xin nói khẽ.
  th:
    name: สุสานแห่งชาติแทจอน
    description: เมื่อสุสานแห่งชาติในโซลใกล้เต็ม จึงมีการสร้างแห่งที่สองที่เชิงเขาคเยรยงซาน แล้วเสร็จใน ค.ศ. 1985 นักต่อสู้เพื่อเอกราช ทหาร ตำรวจ และนักดับเพลิงหลับใหลใต้ป้ายหินที่เรียงเป็นระเบียบ รวมถึงประธานาธิบดีชเวคยูฮา แชมป์มาราธอนโอลิมปิกซนกีจอง และทหารเรือที่เสียชีวิตบนเรือชอนันใน ค.ศ. 2010 ยืนสงบนิ่งที่หออนุสรณ์ แล้วเดินตามทางรอบสุสานเจ็ดช่วงซึ่งตั้งชื่อตามสีรุ้ง ผ่านป่าสนและป่าไผ่ มีญาติผู้ล่วงลับมาเยือนทุกวัน โปรดใช้เสียงเบา
  id:
    name: Taman Makam Nasional Daejeon
    description: Ketika makam nasional di Seoul mulai penuh, makam kedua dibangun di kaki Gunung Gyeryongsan dan rampung pada 1985. Pejuang kemerdekaan, prajurit, polisi, dan pemadam kebakaran terbaring di bawah barisan nisannya. Di sini pula dimakamkan Presiden Choi Kyu-hah, juara maraton Olimpiade Sohn Kee-chung, serta para pelaut kapal perang Cheonan yang gugur pada 2010. Heningkan cipta di tugu peringatan, lalu ikuti jalur keliling yang tujuh ruasnya dinamai warna pelangi, melewati pinus dan bambu. Keluarga berziarah setiap hari, jadi pelankan suara.
