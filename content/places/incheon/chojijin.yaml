id: tour-128030
region: incheon
lat: 37.632561
lng: 126.532241
address: 인천광역시 강화군 길상면 해안동로 58
importance: 2
category: history
placeType: fortress
designation: historic-site
era: joseon
texts:
  ko:
    name: 초지진
    description: 바다에서 서울로 향하는 배는 이 좁은 물길을 지나야 했습니다. 17세기 중엽 그 어귀에 세운 초지진은 그래서 외국 군함과 가장 먼저 마주친 요새였습니다. 1871년에는 미군이 상륙해 무기고와 화약고를 파괴했고, 1875년에는 일본 군함 운요호와 포격을 주고받았습니다. 이 충돌은 이듬해 조선의 문을 연 강화도 조약으로 이어졌습니다. 1973년에 복원한 돈대 안에는 옛 대포가 놓여 있습니다. 성벽 옆 소나무에 남은 포탄 자국도 찾아보시기 바랍니다.
  en:
    name: Chojijin Fort
    description: Any ship bound for Seoul from the sea had to enter this narrow channel, so the fort built at its mouth in the seventeenth century was the first to face foreign guns. American troops landed in 1871 and destroyed its armory and powder store. In 1875 it exchanged fire with the Japanese warship Unyo, a clash that led to the treaty opening Korea's ports. An old cannon stands inside the battery, restored in 1973. Look for shell scars on the pine beside the wall.
  ja:
    name: 草芝鎮
    description: 海からソウルへ向かう船は、この狭い水道を通らなければなりませんでした。そのため17世紀にその入口に築かれた草芝鎮は、外国の軍艦と真っ先に向き合うことになります。1871年には米軍が上陸して武器庫と火薬庫を破壊し、1875年には日本の軍艦雲揚と砲火を交えました。この衝突が、朝鮮を開港させる条約につながります。1973年に復元された砲台には古い大砲が置かれています。城壁脇の松に残る砲弾の跡も探してみてください。
  zh-Hans:
    name: 草芝镇
    description: 从海上驶往首尔的船只都得经过这条狭窄的水道，因此17世纪建在入口处的草芝镇总是最先面对外国军舰。1871年美军登陆，摧毁了军械库和火药库。1875年，这里又与日本军舰云扬号互相炮击，这场冲突导致了迫使朝鲜开港的条约。1973年复原的墩台内陈列着一门古炮。请找一找城墙旁松树上留下的弹痕。
  es:
    name: Fuerte Chojijin
    description: Todo barco que iba del mar a Seúl debía entrar por este estrecho canal, así que el fuerte levantado en su boca en el siglo diecisiete era el primero en afrontar los cañones extranjeros. Tropas estadounidenses desembarcaron en 1871 y destruyeron su armería y su polvorín. En 1875 cruzó fuego con el buque japonés Unyo, choque que llevó al tratado de apertura de los puertos coreanos. Dentro de la batería, restaurada en 1973, hay un cañón antiguo. Busque las marcas de proyectiles en el pino junto a la muralla.
  pt:
    name: Forte Chojijin
    description: Todo navio que ia do mar a Seul precisava entrar neste canal estreito, por isso o forte erguido em sua boca no século dezessete era o primeiro a enfrentar canhões estrangeiros. Tropas americanas desembarcaram em 1871 e destruíram o arsenal e o paiol. Em 1875, o forte trocou tiros com o navio japonês Unyo, choque que levou ao tratado de abertura dos portos coreanos. Dentro da bateria, restaurada em 1973, há um canhão antigo. Procure as marcas de projéteis no pinheiro junto à muralha.
  vi:
    name: Pháo đài Chojijin
    description: Tàu từ biển vào Seoul đều phải qua luồng nước hẹp này, nên pháo đài dựng ở cửa luồng vào thế kỷ 17 luôn là nơi đầu tiên hứng hỏa lực nước ngoài. Năm 1871, quân Mỹ đổ bộ, phá kho vũ khí và kho thuốc súng. Năm 1875, nơi đây đấu pháo với chiến hạm Nhật Unyo, dẫn tới hiệp ước buộc Joseon mở cảng. Trong ụ pháo phục dựng năm 1973 có một khẩu đại bác cổ. Hãy tìm vết đạn trên cây thông cạnh tường thành.
  th:
    name: ป้อมโชจีจิน
    description: เรือที่มุ่งจากทะเลสู่โซลต้องผ่านร่องน้ำแคบนี้ ป้อมที่สร้างตรงปากร่องน้ำในคริสต์ศตวรรษที่ 17 จึงเป็นด่านแรกที่เผชิญปืนต่างชาติ ทหารอเมริกันยกพลขึ้นบกใน ค.ศ. 1871 และทำลายคลังอาวุธกับคลังดินปืน ต่อมาใน ค.ศ. 1875 ป้อมยิงปะทะกับเรือรบอุนโยของญี่ปุ่น ซึ่งนำไปสู่สนธิสัญญาเปิดเมืองท่าของเกาหลี ภายในป้อมที่บูรณะเมื่อ ค.ศ. 1973 มีปืนใหญ่โบราณตั้งอยู่ ลองมองหารอยกระสุนบนต้นสนข้างกำแพง
  id:
    name: Benteng Chojijin
    description: Setiap kapal dari laut menuju Seoul harus memasuki selat sempit ini, sehingga benteng yang dibangun di mulutnya pada abad ketujuh belas menjadi yang pertama menghadapi meriam asing. Pasukan Amerika mendarat pada 1871 dan menghancurkan gudang senjata serta mesiunya. Pada 1875 benteng ini baku tembak dengan kapal perang Jepang Unyo, bentrokan yang berujung pada perjanjian pembukaan pelabuhan Korea. Sebuah meriam tua berdiri di dalam kubu yang dipugar pada 1973. Carilah bekas peluru pada pinus di samping tembok.
