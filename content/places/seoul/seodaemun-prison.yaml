id: tour-130152
region: seoul
lat: 37.574304
lng: 126.955535
address: 서울특별시 서대문구 통일로 251
importance: 3
category: history
placeType: museum
designation: historic-site
era: colonial-period
closedWeekdays: [monday]
texts:
  ko:
    name: 서대문형무소역사관
    description: 이 붉은 벽돌 감옥은 1908년 일제의 압력 아래 세워져 수많은 독립운동가를 가두었습니다. 만세 시위를 이끈 학생 유관순도 1920년 열일곱 살의 나이로 여기서 숨졌습니다. 광복 뒤에도 1987년까지 쓰이며 민주화 운동가들이 수감되었습니다. 옥사는 간수 한 명이 여러 복도를 감시할 수 있도록 부채꼴로 뻗어 있고, 한쪽 구석에는 사형장이 남아 있습니다. 벽마다 수형 기록 카드가 가득한 방에서는 잠시 멈춰 그 얼굴들을 마주해 보십시오.
  en:
    name: Seodaemun Prison History Hall
    description: Opened under Japanese pressure in 1908, this red brick prison held generations of independence activists. Among them was Yu Gwan-sun, a student protest leader who died here in 1920, aged seventeen. After liberation it remained in use until 1987, confining campaigners for democracy. The cell blocks spread out like a fan, so that one guard could watch several corridors, and the execution house still stands in a corner. Pause in the room lined with prisoners' record cards, and take time to meet their faces.
  ja:
    name: 西大門刑務所歴史館
    description: この赤煉瓦の監獄は1908年に日本の圧力の下で開設され、多くの独立運動家を収監しました。独立デモを率いた学生の柳寛順も、1920年に17歳でここで亡くなっています。解放後も1987年まで使われ、民主化運動に携わった人々が収容されました。獄舎は一人の看守が複数の廊下を見張れるよう扇形に延び、敷地の隅には死刑場が残ります。壁一面に受刑記録カードが並ぶ部屋では、足を止めて一人ひとりの顔と向き合ってみてください。
  zh-Hans:
    name: 西大门刑务所历史馆
    description: 这座红砖监狱于1908年在日本的压力下设立，关押过许多独立运动人士。带领示威的学生柳宽顺，1920年就死在这里，年仅十七岁。光复后监狱一直沿用到1987年，又囚禁过争取民主的人们。牢房呈扇形展开，一名看守便能同时监视几条走廊，院落一角还保留着刑场。走进那间四壁贴满囚犯登记卡的房间时，请停下脚步，看一看那一张张面孔。
  es:
    name: Museo de la Prisión de Seodaemun
    description: Abierta en 1908 bajo presión japonesa, esta cárcel de ladrillo rojo encerró a generaciones de independentistas. Entre ellos estuvo Yu Gwan-sun, una estudiante que encabezó protestas y murió aquí en 1920, a los diecisiete años. Tras la liberación siguió en uso hasta 1987 y recluyó a activistas por la democracia. Las galerías se abren en abanico para que un solo guardia vigilara varios pasillos, y en una esquina sigue en pie la casa de ejecuciones. Deténgase en la sala cubierta de fichas de presos y mire sus rostros con calma.
  pt:
    name: Museu da Prisão de Seodaemun
    description: Aberta em 1908 sob pressão japonesa, esta prisão de tijolos vermelhos encarcerou gerações de ativistas da independência. Entre eles estava Yu Gwan-sun, estudante que liderou protestos e morreu aqui em 1920, aos dezessete anos. Após a libertação, seguiu em uso até 1987, confinando militantes pela democracia. As alas se abrem em leque para que um só guarda vigiasse vários corredores, e a casa de execuções continua de pé num canto. Pare na sala forrada de fichas de prisioneiros e olhe com calma para esses rostos.
  vi:
    name: Bảo tàng Lịch sử Nhà tù Seodaemun
    description: Được lập năm 1908 dưới sức ép của Nhật Bản, nhà tù gạch đỏ này giam giữ nhiều thế hệ nhà hoạt động độc lập. Trong số đó có Yu Gwan-sun, nữ sinh dẫn đầu biểu tình, qua đời tại đây năm 1920 khi mới mười bảy tuổi. Sau giải phóng, nhà tù còn được dùng đến năm 1987 và giam cả những người đấu tranh dân chủ. Các dãy buồng giam xòe hình quạt để một cai ngục trông được nhiều hành lang, còn nhà hành quyết vẫn ở một góc. Hãy dừng lại trong căn phòng phủ kín thẻ tù nhân và nhìn từng gương mặt.
  th:
    name: หอประวัติศาสตร์เรือนจำซอแดมุน
    description: เรือนจำอิฐแดงแห่งนี้เปิดใน ค.ศ. 1908 ภายใต้แรงกดดันของญี่ปุ่น และคุมขังนักต่อสู้เพื่อเอกราชหลายรุ่น รวมถึงยูควันซุน นักเรียนผู้นำการประท้วงซึ่งเสียชีวิตที่นี่ใน ค.ศ. 1920 ด้วยวัยสิบเจ็ดปี หลังได้เอกราชยังใช้ต่อจนถึง ค.ศ. 1987 และเคยขังผู้เรียกร้องประชาธิปไตย เรือนขังแผ่เป็นรูปพัดเพื่อให้ผู้คุมคนเดียวเฝ้าได้หลายทางเดิน มุมหนึ่งยังมีโรงประหารอยู่ ในห้องที่ผนังเต็มไปด้วยบัตรประวัตินักโทษ ขอให้หยุดมองใบหน้าของพวกเขาสักครู่
  id:
    name: Museum Sejarah Penjara Seodaemun
    description: Dibuka pada 1908 di bawah tekanan Jepang, penjara bata merah ini mengurung beberapa generasi pejuang kemerdekaan. Salah satunya Yu Gwan-sun, pelajar pemimpin unjuk rasa yang meninggal di sini pada 1920 dalam usia tujuh belas tahun. Setelah kemerdekaan, penjara dipakai hingga 1987 dan menahan para aktivis demokrasi. Blok selnya menyebar seperti kipas agar satu sipir dapat mengawasi beberapa lorong, dan rumah eksekusi masih berdiri di sudut. Berhentilah di ruangan yang dipenuhi kartu catatan tahanan, dan tataplah wajah mereka.
