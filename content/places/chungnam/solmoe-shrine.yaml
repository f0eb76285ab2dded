id: tour-125969
region: chungnam
lat: 36.819525
lng: 126.786517
address: 충청남도 당진시 우강면 솔뫼로 132
importance: 2
category: history
placeType: church
designation: historic-site
era: joseon
texts:
  ko:
    name: 솔뫼성지
    description: 솔숲이 덮은 나지막한 언덕이어서 솔뫼라 부릅니다. 한국인 최초의 천주교 사제 김대건이 1821년 이곳에서 태어나, 가족이 박해를 피해 떠난 일곱 살 무렵까지 살았습니다. 그는 마카오에서 공부하고 1845년 상하이에서 사제품을 받았으나, 이듬해 스물다섯의 나이로 서울에서 순교했습니다. 1984년에는 성인의 반열에 올랐습니다. 복원된 기와집 생가 앞에서는 2014년 프란치스코 교황이 기도를 올렸습니다. 생가를 본 뒤에는 굽은 소나무 사이로 난 길을 따라 동상까지 걸어 보시기 바랍니다.
  en:
    name: Solmoe Shrine
    description: Solmoe means a small hill of pines. Andrew Kim Dae-geon, the first Korean Catholic priest, was born here in 1821 and stayed until about seven, when his family fled persecution. He studied in Macau and was ordained in Shanghai in 1845, only to be executed in Seoul the next year, aged twenty-five. He was canonized in 1984. Pope Francis prayed before the restored, tile-roofed birthplace in 2014. Afterward, follow the path among the crooked pines to the priest's statue.
  ja:
    name: ソルメ聖地
    description: ソルメとは、松の茂る小さな丘という意味です。韓国人初のカトリック司祭である金大建は1821年にここで生まれ、一家が迫害を逃れて去る七歳ごろまで暮らしました。マカオで学び、1845年に上海で司祭となりましたが、翌年ソウルで二十五歳で殉教し、1984年に聖人に列せられました。復元された瓦屋根の生家の前では、2014年に教皇フランシスコが祈りをささげています。曲がった松の間の道を、銅像まで歩いてみてください。
  zh-Hans:
    name: 松山圣地
    description: 这里的地名意为长满松树的小山。韩国第一位天主教神父金大建1821年出生于此，一直住到七岁左右全家为躲避迫害而迁离。他曾在澳门求学，1845年在上海晋铎，次年便在首尔殉道，年仅二十五岁，1984年被封为圣人。2014年，教宗方济各曾在复原的瓦房故居前祈祷。看过故居，请沿着虬曲松树间的小路走到神父的铜像前。
  es:
    name: Santuario de Solmoe
    description: Solmoe significa pequeña colina de pinos. Andrés Kim Dae-geon, el primer sacerdote católico coreano, nació aquí en 1821 y vivió en el lugar hasta los siete años, cuando su familia huyó de la persecución. Estudió en Macao y se ordenó en Shanghái en 1845, pero fue ejecutado en Seúl al año siguiente, con veinticinco años. Fue canonizado en 1984. El papa Francisco rezó en 2014 ante su casa natal restaurada, de techo de tejas. Después, siga el sendero entre pinos retorcidos hasta su estatua.
  pt:
    name: Santuário de Solmoe
    description: Solmoe significa pequena colina de pinheiros. André Kim Dae-geon, o primeiro padre católico coreano, nasceu aqui em 1821 e ficou até os sete anos, quando a família fugiu da perseguição. Estudou em Macau e foi ordenado em Xangai em 1845, mas acabou executado em Seul no ano seguinte, aos vinte e cinco anos. Foi canonizado em 1984. O papa Francisco rezou em 2014 diante da casa natal restaurada, coberta de telhas. Depois, siga a trilha entre pinheiros retorcidos até a estátua do padre.
  vi:
    name: Thánh địa Solmoe
    description: Solmoe nghĩa là ngọn đồi thông nhỏ. Anrê Kim Dae-geon, linh mục Công giáo người Hàn đầu tiên, sinh tại đây năm 1821 và sống đến khoảng bảy tuổi thì gia đình rời đi tránh bách hại. Ngài học ở Ma Cao, thụ phong tại Thượng Hải năm 1845, nhưng năm sau đã tử đạo ở Seoul khi mới hai mươi lăm tuổi. Ngài được tuyên thánh năm 1984. Năm 2014, Giáo hoàng Phanxicô cầu nguyện trước ngôi nhà mái ngói phục dựng nơi ngài chào đời. Sau đó, hãy theo lối đi giữa những gốc thông cong đến tượng của ngài.
  th:
    name: สักการสถานซลเม
    description: ซลเมแปลว่าเนินสนเล็ก ๆ อันดรูว์ คิมแดกอน บาทหลวงคาทอลิกชาวเกาหลีคนแรก เกิดที่นี่ใน ค.ศ. 1821 และอยู่จนอายุราวเจ็ดขวบ เมื่อครอบครัวต้องหนีการเบียดเบียน ท่านศึกษาที่มาเก๊าและบวชที่เซี่ยงไฮ้ใน ค.ศ. 1845 แต่ถูกประหารที่โซลในปีถัดมาขณะอายุยี่สิบห้าปี ท่านได้รับการประกาศเป็นนักบุญใน ค.ศ. 1984 สมเด็จพระสันตะปาปาฟรานซิสทรงภาวนาหน้าบ้านเกิดหลังคากระเบื้องที่บูรณะแล้วเมื่อ ค.ศ. 2014 จากนั้นลองเดินตามทางระหว่างต้นสนคดโค้งไปยังรูปปั้นของท่าน
  id:
    name: Tempat Ziarah Solmoe
    description: Solmoe berarti bukit kecil berpinus. Andreas Kim Dae-geon, imam Katolik Korea pertama, lahir di sini pada 1821 dan tinggal hingga sekitar usia tujuh tahun, saat keluarganya mengungsi dari penganiayaan. Ia belajar di Makau dan ditahbiskan di Shanghai pada 1845, tetapi dieksekusi di Seoul setahun kemudian pada usia dua puluh lima. Ia dikanonisasi pada 1984. Pada 2014 Paus Fransiskus berdoa di depan rumah kelahiran beratap genting yang telah dipugar. Setelah itu, susuri jalan di antara pinus yang meliuk menuju patungnya.
