- id: 2014-ddp-opens
  year: 2014
  calendar: gregorian
  placeIds: [tour-2470006]
  source:
    dataset: tourapi
    reference: '2470006'
  texts:
    ko:
      title: 동대문디자인플라자 개관
      summary: 자하 하디드가 설계한 동대문디자인플라자가 옛 동대문운동장 자리에 문을 열었습니다. 4만 5천여 장의 알루미늄 판으로 덮인 건물 곁에는 공사 중에 드러난 한양도성의 수문이 보존되어 있습니다.
    en:
      title: Dongdaemun Design Plaza opens
      summary: Zaha Hadid's Dongdaemun Design Plaza opened on the site of Seoul's old sports stadium. Beside its curving skin of some 45,000 aluminium panels, you can see a water gate of the city wall that came to light during construction.
    ja:
      title: 東大門デザインプラザが開館
      summary: ザハ・ハディドが設計した東大門デザインプラザが、旧東大門運動場の跡地に開館しました。約4万5千枚のアルミ板に覆われた建物のそばには、工事中に見つかった城壁の水門が保存されています。
    zh-Hans:
      title: 东大门设计广场开馆
      summary: 扎哈·哈迪德设计的东大门设计广场在原东大门运动场旧址开馆。建筑外覆约四万五千块铝板，旁边保存着施工时发现的都城水门。
    es:
      title: Abre Dongdaemun Design Plaza
      summary: Dongdaemun Design Plaza, obra de Zaha Hadid, abrió en el solar del antiguo estadio de Seúl. Junto a su piel curva de unos 45 000 paneles de aluminio se ve una compuerta de la muralla, descubierta durante las obras.
    pt:
      title: Abre o Dongdaemun Design Plaza
      summary: O Dongdaemun Design Plaza, de Zaha Hadid, abriu no terreno do antigo estádio de Seul. Ao lado de sua pele curva de cerca de 45 mil painéis de alumínio, vê-se uma comporta da muralha descoberta durante a obra.
    vi:
      title: Khánh thành Dongdaemun Design Plaza
      summary: Dongdaemun Design Plaza do Zaha Hadid thiết kế mở cửa trên nền sân vận động cũ của Seoul. Cạnh lớp vỏ uốn cong gồm khoảng 45.000 tấm nhôm là một cửa thoát nước của tường thành, được phát hiện khi thi công.
    th:
      title: ทงแดมุนดีไซน์พลาซาเปิดทำการ
      summary: ทงแดมุนดีไซน์พลาซา ผลงานของซาฮา ฮาดิด เปิดบนที่ตั้งสนามกีฬาเก่าของโซล ข้างผิวอาคารโค้งจากแผ่นอะลูมิเนียมราว 45,000 แผ่น มีประตูน้ำของกำแพงเมืองที่พบระหว่างก่อสร้าง
    id:
      title: Dongdaemun Design Plaza dibuka
      summary: Dongdaemun Design Plaza karya Zaha Hadid dibuka di bekas stadion lama Seoul. Di samping kulit lengkungnya yang tersusun dari sekitar 45.000 panel aluminium, tampak pintu air tembok kota yang ditemukan saat pembangunan.
