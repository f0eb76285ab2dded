id: tour-531460
region: seoul
lat: 37.570613
lng: 126.988059
address: 서울특별시 종로구 종로 99
importance: 3
startDate: '2026-05-16'
endDate: '2026-05-17'
texts:
  ko:
    name: 연등회
    description: 부처님오신날을 앞둔 저녁, 연꽃 등을 든 행렬이 동대문에서 종로를 지나 조계사까지 이어집니다. 신라 때 시작되어 고려와 조선을 거치며 약 1,200년을 이어 온 축제로, 2020년 유네스코 인류무형문화유산이 되었습니다. 전통등 전시회와 전통문화마당도 함께 열리며 누구나 참여할 수 있습니다.
  en:
    name: Yeondeunghoe Lotus Lantern Festival
    description: On an evening before Buddha's Birthday, a parade of lotus lanterns flows along Jongno from Dongdaemun to Jogyesa Temple. The festival began in Silla some 1,200 years ago, lived on through Goryeo and Joseon, and joined UNESCO's intangible heritage list in 2020. An exhibition of traditional lanterns and a street fair of traditional culture accompany it, and anyone may join in.
  ja:
    name: 燃灯会
    description: 釈迦の誕生日を控えた夜、蓮の灯籠を手にした行列が東大門から鍾路を通って曹渓寺まで続きます。新羅に始まり、高麗、朝鮮を経て約1200年受け継がれてきた祭りで、2020年にユネスコ無形文化遺産に登録されました。伝統灯籠の展示や伝統文化の体験広場も開かれ、だれでも参加できます。
  zh-Hans:
    name: 燃灯会
    description: 佛诞日前的一个夜晚，手提莲花灯的队伍从东大门出发，沿钟路一直走到曹溪寺。这一节庆始于新罗，历经高丽和朝鲜王朝，延续约一千二百年，2020年列入联合国教科文组织非物质文化遗产名录。同期还有传统灯展和传统文化体验活动，人人都能参加。
  es:
    name: Festival de los Faroles de Loto Yeondeunghoe
    description: Una noche previa al cumpleaños de Buda, un desfile de faroles de loto recorre Jongno desde Dongdaemun hasta el templo Jogyesa. La fiesta nació en Silla hace unos 1200 años, perduró durante Goryeo y Joseon y entró en la lista del patrimonio inmaterial de la Unesco en 2020. La acompañan una exposición de faroles y una feria callejera de cultura tradicional, abiertas a todos.
  pt:
    name: Festival das Lanternas de Lótus Yeondeunghoe
    description: Numa noite que antecede o aniversário de Buda, um desfile de lanternas de lótus percorre Jongno, de Dongdaemun ao templo Jogyesa. A festa nasceu em Silla há cerca de 1.200 anos, atravessou Goryeo e Joseon e entrou na lista do patrimônio imaterial da Unesco em 2020. Há também uma exposição de lanternas e uma feira de cultura tradicional na rua, abertas a todos.
  vi:
    name: Lễ hội đèn lồng hoa sen Yeondeunghoe
    description: Vào một buổi tối trước lễ Phật đản, đoàn rước đèn hoa sen đi dọc phố Jongno từ Dongdaemun đến chùa Jogyesa. Lễ hội ra đời từ thời Silla khoảng 1.200 năm trước, tiếp nối qua thời Goryeo và Joseon, và được UNESCO ghi danh là di sản phi vật thể năm 2020. Cùng dịp này còn có triển lãm đèn lồng và hội văn hóa truyền thống trên phố, ai cũng có thể tham gia.
  th:
    name: เทศกาลโคมดอกบัวยอนดึงฮเว
    description: ในค่ำคืนหนึ่งก่อนวันประสูติของพระพุทธเจ้า ขบวนโคมดอกบัวจะเคลื่อนไปตามถนนชงโนจากทงแดมุนถึงวัดโชกเยซา เทศกาลนี้เริ่มในสมัยชิลลาเมื่อราว 1,200 ปีก่อน สืบทอดผ่านสมัยโครยอและโชซอน และขึ้นทะเบียนเป็นมรดกภูมิปัญญาของยูเนสโกใน ค.ศ. 2020 ในงานยังมีนิทรรศการโคมและลานวัฒนธรรมดั้งเดิมที่ทุกคนเข้าร่วมได้
  id:
    name: Festival Lentera Teratai Yeondeunghoe
    description: Pada suatu malam menjelang hari lahir Buddha, pawai lentera teratai menyusuri Jongno dari Dongdaemun ke Kuil Jogyesa. Perayaan ini lahir pada masa Silla sekitar 1.200 tahun lalu, berlanjut sepanjang Goryeo dan Joseon, dan masuk daftar warisan takbenda UNESCO pada 2020. Ada pula pameran lentera dan pekan budaya tradisional di jalan yang terbuka bagi siapa saja.
